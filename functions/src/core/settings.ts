/** Reads a required setting. Call it inside a handler: secrets are absent during deployment. */
export function getSetting(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`setting ${name} is missing`);
  }
  return value;
}
