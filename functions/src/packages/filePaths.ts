const MAX_NAME_LENGTH = 70;

/** Reduces `text` to ASCII letters, digits, underscores and hyphens. */
export function toSafeName(text: string): string {
  const name = text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replace(/\W+/g, '-')
    .slice(0, MAX_NAME_LENGTH)
    .replace(/^-|-$/g, '');
  return name || 'documento';
}

/** Returns a function that builds distinct paths, also for a case-insensitive file system. */
export function createPathAllocator() {
  const usedPaths = new Set<string>();
  return function allocatePath(directory: string, name: string, extension: string): string {
    const stem = `${directory}/${toSafeName(name)}`;
    let path = stem + extension;
    for (let suffix = 2; usedPaths.has(path.toLowerCase()); suffix++) {
      path = `${stem}-${suffix}${extension}`;
    }
    usedPaths.add(path.toLowerCase());
    return path;
  };
}
