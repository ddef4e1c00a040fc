import type { Member } from '@waterspot/core/accounts/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Switch } from 'react-native';
import { changeMember } from '@/api/accounts';
import type { IconName } from '@/constants/icons';
import { Row } from '@/components/ui/Row';
import { usePalette } from '@/hooks/ui/usePalette';
import { useWrite } from '@/hooks/forms/useWrite';
import { keepMember } from '@/stores/session';

interface Props {
  setting: 'notifyComments' | 'notifyChat';
  icon: IconName;
  member: Member;
  systemOff: boolean;
  onTurnedOn: () => void;
}

export function AlertToggle({ setting, icon, member, systemOff, onTurnedOn }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const palette = usePalette();
  const { run, busy } = useWrite(
    (on: boolean) => changeMember({ [setting]: on }).then(keepMember),
    (_, on) => on && onTurnedOn(),
  );
  return (
    <Row
      icon={icon}
      label={t(setting)}
      hint={systemOff ? t('systemOff') : undefined}
      end={
        <Switch
          aria-label={t(setting)}
          // It moves at once, and moves back if the save fails.
          value={!systemOff && (busy ? !member[setting] : member[setting])}
          disabled={systemOff}
          onValueChange={run}
          trackColor={{ true: palette.accentFill, false: palette.outline }}
          thumbColor={palette.onFill}
          {...(Platform.OS === 'web' && { activeThumbColor: palette.onFill })}
        />
      }
    />
  );
}
