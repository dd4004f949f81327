/** Passes `app.json` through, and stops a release build that would talk to its server without HTTPS. */
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`a release needs an https:// address in EXPO_PUBLIC_API_URL, but its value is ${apiUrl}`);
  }
  return config;
};
