import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Since Android 11 an app sees only the other apps whose URL schemes its manifest asks about. */
const withOutsideApps: ConfigPlugin<string[]> = (config, schemes) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const [queries = {}, ...others] = manifest.queries ?? [];
    const intents = queries.intent ?? [];
    const declared = intents.flatMap((intent) => intent.data ?? []).map((data) => data.$['android:scheme']);
    const added = schemes
      .filter((scheme) => !declared.includes(scheme))
      .map((scheme) => ({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      }));
    manifest.queries = [{ ...queries, intent: [...intents, ...added] }, ...others];
    return mod;
  });

export default withOutsideApps;
