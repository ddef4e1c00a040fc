import { useNavigation } from '@react-navigation/native';
import type { Member } from '@waterspot/core/accounts/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';

/** Who is signed in, or for a guest the way in. */
export function ProfileCard({ member }: { member: Member | null }): ReactElement {
  const { t } = useTranslation('accounts');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.card}>
      <View style={styles.who}>
        <View style={styles.avatar}>
          <Icon name={member ? 'person' : 'person-outline'} size="lg" tone="accent" />
        </View>
        <View style={styles.words}>
          <Txt variant="heading">{member?.nickname ?? t('my.guest')}</Txt>
          <Txt variant="caption" tone="muted">
            {member ? t(`my.${member.role}`, { provider: t(`provider.${member.provider}`) }) : t('welcome')}
          </Txt>
        </View>
      </View>
      {member?.suspended && <Notice tone="danger" icon="ban-outline" text={t('errors.suspended')} />}
      {member === null && <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.lg, padding: SPACE.lg },
  who: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  avatar: {
    width: SIZE.row,
    height: SIZE.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: palette.accentTint,
  },
  words: { flex: 1, gap: SPACE.hair },
}));
