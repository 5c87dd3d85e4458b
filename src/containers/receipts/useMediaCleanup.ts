import {useEffect} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useSession} from '../../contexts/SessionContext';
import {removeUnusedMedia} from '../../services/media/removeUnusedMedia';

/** Removes unused images and PDFs, from the device and the server, once per session. */
export function useMediaCleanup(): void {
  const session = useSession();
  const {crashReporter, files} = useServices();
  useEffect(() => {
    removeUnusedMedia(session, files, Date.now()).catch(error => crashReporter.reportError(error));
  }, [session, crashReporter, files]);
}
