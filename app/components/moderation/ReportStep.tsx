import type { Target } from '@waterspot/core/content/authored';
import { REASONS, type Reason } from '@waterspot/core/moderation/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sendReport } from '@/api/moderation';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { useWrite } from '@/hooks/forms/useWrite';
import { FailureLine } from './FailureLine';

export function ReportStep({ target, onDone }: { target: Target; onDone: () => void }): ReactElement {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const [chosen, setChosen] = useState<Reason | null>(null);
  const { run, busy, failure } = useWrite(sendReport, onDone);
  return (
    <>
      <Txt variant="caption" tone="muted">
        {t('report.hint')}
      </Txt>
      <View role="radiogroup" aria-label={t('report.reason')} style={styles.choices}>
        {REASONS.map((reason) => {
          const on = reason === chosen;
          return (
            <Tap
              key={reason}
              role="radio"
              aria-checked={on}
              label={t(`reasons.${reason}`)}
              onPress={() => setChosen(reason)}
              style={[styles.choice, on && styles.on]}
            >
              <Txt tone={on ? 'accent' : 'ink'} style={styles.words}>
                {t(`reasons.${reason}`)}
              </Txt>
              <Icon name={on ? 'radio-button-on' : 'radio-button-off'} tone={on ? 'accent' : 'outline'} />
            </Tap>
          );
        })}
      </View>
      <FailureLine failure={failure} />
      <Button
        label={t('report.submit')}
        disabled={chosen === null}
        busy={busy}
        onPress={() => chosen && run({ targetType: target.type, targetId: target.id, reason: chosen })}
      />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  choices: { gap: SPACE.sm },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.field,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: CORNER.md,
    borderColor: palette.line,
  },
  on: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  words: { flex: 1 },
}));
