import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { failureText } from '@/utils/words/failureText';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from '@/constants/icons';
import type { Action } from './Notice';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}

/** Stands where content would be: says why there is none, and what to do next. */
export function Blank({ icon, title, hint, action }: Props): ReactElement {
  return (
    <View style={styles.blank}>
      <Icon name={icon} size="hero" tone="outline" />
      <Txt variant="name" style={styles.centred}>
        {title}
      </Txt>
      {hint !== undefined && (
        <Txt tone="muted" style={styles.centred}>
          {hint}
        </Txt>
      )}
      {action && <Button kind="secondary" style={styles.action} {...action} />}
    </View>
  );
}

/** A read that failed, offline or otherwise, with its reason and a retry. */
export function LoadFailure({ failure, onRetry }: { failure: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Blank
      icon="cloud-offline-outline"
      title={t('loadFailed')}
      hint={failureText(failure)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
  centred: { textAlign: 'center' },
  action: { marginTop: SPACE.sm },
});
