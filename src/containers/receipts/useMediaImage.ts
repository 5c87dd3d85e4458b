import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {getErrorDetails} from '../../../domain/errors/AppError';
import type {MediaImage} from '../../components/receipts/MediaImage';
import {useMediaFiles} from './useMediaFiles';

const LOADING: Pick<MediaImage, 'uri' | 'error'> = {uri: null, error: null};

/** Loads the image of `mediaKey` from this device or the server. Null loads nothing. */
export function useMediaImage(mediaKey: string | null): MediaImage {
  const navigation = useNavigation();
  const mediaFiles = useMediaFiles();
  const [result, setResult] = useState(LOADING);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setResult(LOADING);
    if (mediaKey !== null) {
      mediaFiles.loadImageUri(mediaKey).then(
        uri => isCurrent && setResult({uri, error: null}),
        error => isCurrent && setResult({uri: null, error: getErrorDetails(error)}),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [mediaFiles, mediaKey, retryCount]);

  return {
    ...result,
    onRetry: () => setRetryCount(retryCount + 1),
    onEnlarge: () => result.uri && navigation.navigate('Photo', {uri: result.uri}),
  };
}
