import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';

const SECTIONS = ['spots', 'limits', 'zones', 'map', 'weather'] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('credits');
  return (
    <Page>
      {SECTIONS.map((section) => (
        <View key={section} style={styles.section}>
          <Txt variant="heading" role="heading">
            {t(`${section}.title`)}
          </Txt>
          {Object.values(t(`${section}.lines`, { returnObjects: true })).map((line) => (
            <Txt key={line}>{line}</Txt>
          ))}
        </View>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm, paddingBottom: SPACE.sm } });
