import {useMemo} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useSession} from '../../contexts/SessionContext';
import {openMediaFiles} from '../../services/media/mediaFiles';

export function useMediaFiles() {
  const {userId} = useSession();
  const services = useServices();
  return useMemo(() => openMediaFiles(userId, services), [userId, services]);
}
