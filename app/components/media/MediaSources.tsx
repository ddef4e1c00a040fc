import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/tokens';
import type { Attachments } from '@/hooks/forms/useAttachments';
import { kindsWithRoom, type Source } from '@/utils/media/pick';
import { problemText } from './ruleWords';

const ICONS = { library: 'images-outline', photo: 'camera-outline', video: 'videocam-outline' } as const;

interface Props {
  attachments: Attachments;
  /** After a pick with nothing wrong, or one that was cancelled. */
  onPicked?: () => void;
}

/** The ways to add a file that the rule still has room for, and what was wrong with the last try. */
export function MediaSources({ attachments, onPicked }: Props): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { rule, items, problems, preparing, pick } = attachments;
  const kinds = kindsWithRoom(
    rule,
    items.map(({ kind }) => kind),
  );
  const sources: Source[] = ['library', ...kinds];
  const settings = { label: t('common:openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <>
      {kinds.length > 0 && (
        <View style={styles.sources}>
          {sources.map((source) => (
            <Button
              key={source}
              kind="secondary"
              icon={ICONS[source]}
              label={t(`source.${source}`)}
              busy={preparing && source === 'library'}
              disabled={preparing}
              onPress={() => void pick(source).then((fine) => fine && onPicked?.())}
              style={styles.source}
            />
          ))}
        </View>
      )}
      {problems.map((problem) => (
        <View key={problem} role="alert">
          <Notice
            tone="accent"
            icon="alert-circle-outline"
            text={problemText(problem, rule)}
            action={problem === 'cameraDenied' ? settings : undefined}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  source: { flexGrow: 1, maxWidth: '100%' },
});
