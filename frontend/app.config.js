// The address is not inlined from `process.env`, because Metro's cache would keep that of an earlier build.
export default function addApiUrl({ config }) {
  return { ...config, extra: { ...config.extra, apiUrl: process.env.EXPO_PUBLIC_API_URL } };
}
