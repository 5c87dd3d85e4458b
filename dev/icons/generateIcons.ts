import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {ROOT_DIRECTORY} from '../paths';
import {buildSvg, buildVectorDrawable} from './mark';

const ANDROID_RESOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src/main/res');
const IOS_ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios/Daparte/Images.xcassets');

/** For Android 7, which has no adaptive icons. */
const LEGACY_ICON_SIZES = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};
const ICON_PADDING = 34;
/** A launcher crops an adaptive icon to its central two thirds. */
const ADAPTIVE_ICON_PADDING = 76;
const NOTIFICATION_ICON_PADDING = 10;
const LAUNCH_MARK_POINT_SIZE = 96;

async function generateAndroidIcons(): Promise<void> {
  await fs.writeFile(
    path.join(ANDROID_RESOURCE_DIRECTORY, 'drawable/ic_launcher_foreground.xml'),
    buildVectorDrawable(ADAPTIVE_ICON_PADDING, 108),
  );
  await fs.writeFile(
    path.join(ANDROID_RESOURCE_DIRECTORY, 'drawable/ic_notification.xml'),
    buildVectorDrawable(NOTIFICATION_ICON_PADDING, 24),
  );
  for (const [density, pixelSize] of Object.entries(LEGACY_ICON_SIZES)) {
    const svg = buildSvg({padding: ICON_PADDING, background: 'circle'}, pixelSize);
    await sharp(Buffer.from(svg)).toFile(
      path.join(ANDROID_RESOURCE_DIRECTORY, `mipmap-${density}/ic_launcher.png`),
    );
  }
}

async function generateIosIcons(): Promise<void> {
  // App Store Connect rejects an icon with an alpha channel.
  await sharp(Buffer.from(buildSvg({padding: ICON_PADDING, background: 'square'}, 1024)))
    .removeAlpha()
    .toFile(path.join(IOS_ASSET_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'));
  for (const scale of [2, 3]) {
    const svg = buildSvg({padding: 0}, LAUNCH_MARK_POINT_SIZE * scale);
    await sharp(Buffer.from(svg)).toFile(
      path.join(IOS_ASSET_DIRECTORY, `LaunchMark.imageset/LaunchMark@${scale}x.png`),
    );
  }
}

void Promise.all([generateAndroidIcons(), generateIosIcons()]);
