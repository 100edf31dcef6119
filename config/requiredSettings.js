/** The named values from the environment or `.env`. A missing one stops the build. */
export function requiredSettings(names) {
  const settings = { ...process.env };
  const missing = names.filter((name) => !settings[name]?.trim());
  if (missing.length)
    throw new Error(
      `Missing settings: ${missing.join(', ')}. Set them in .env; see docs/releasing.md.`,
    );
  return Object.fromEntries(names.map((name) => [name, settings[name].trim()]));
}
