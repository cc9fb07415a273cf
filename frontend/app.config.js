// The addresses are not inlined from `process.env`, because Metro's cache would keep those of an earlier build.
export default function addBuildSettings({ config }) {
  return {
    ...config,
    extra: {
      ...config.extra,
      apiUrl: process.env.EXPO_PUBLIC_API_URL,
      privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
      supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    },
  };
}
