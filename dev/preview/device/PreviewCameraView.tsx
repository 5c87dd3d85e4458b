import {type CSSProperties, useImperativeHandle} from 'react';
import {AppError} from '../../../domain/errors/AppError';
import type {CameraViewProps} from '../../../src/services/device/Camera';
import {chooseImageUri} from './browserFiles';
import {STORAGE_KEYS} from './storageKeys';

async function takePhoto(): Promise<string> {
  const uri = await chooseImageUri();
  if (uri === null) {
    throw new AppError('photoCaptureFailed', 'The file chooser was cancelled');
  }
  return uri;
}

/** Draws a receipt in place of the video feed. A capture opens the file chooser. */
export function PreviewCameraView({ref, isTorchOn, noDeviceFallback}: CameraViewProps) {
  useImperativeHandle(ref, () => ({takePhoto}), []);

  if (localStorage.getItem(STORAGE_KEYS.cameraDevice) === 'missing') {
    return noDeviceFallback;
  }
  return (
    <svg aria-hidden viewBox="0 0 390 700" style={getViewfinderStyle(isTorchOn)}>
      <g transform="rotate(-3 195 340)" strokeLinecap="round">
        <path d={`M105 170h180v330${'l-10 10-10-10'.repeat(9)}z`} fill="#F5F5F4" />
        <path d="M155 205h80M125 440h55m45 0h40" stroke="#57534E" strokeWidth="9" />
        <path
          d="M145 228h100M125 285h80m35 0h25M125 315h60m55 0h25M125 345h90m25 0h25M125 375h50m65 0h25"
          stroke="#A8A29E"
          strokeWidth="6"
        />
      </g>
    </svg>
  );
}

function getViewfinderStyle(isTorchOn: boolean): CSSProperties {
  return {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    background: 'radial-gradient(#57534E, #1C1917)',
    filter: `brightness(${isTorchOn ? 1.1 : 0.8})`,
  };
}
