import { ROOM_IDS, roomName, type RoomId } from '@waterspot/core/chat/rooms';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomModal } from '@/components/ui/BottomModal';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { themedStyles } from '@/hooks/ui/usePalette';
import { chooseRoom } from '@/stores/chatRoom';

export function RoomChooser({ roomId }: { roomId: RoomId }): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const room = roomName(roomId, language);
  return (
    <>
      <Tap label={t('changeRoom', { room })} onPress={() => setOpen(true)} style={styles.bar}>
        <Icon name="location-outline" tone="accent" />
        <Txt variant="name" style={styles.name}>
          {room}
        </Txt>
        <Icon name="chevron-down" size="sm" tone="muted" />
      </Tap>
      {open && (
        <BottomModal title={t('rooms')} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t('rooms')} style={styles.rooms}>
            {ROOM_IDS.map((id) => (
              <Chip
                key={id}
                role="radio"
                text={roomName(id, language)}
                on={id === roomId}
                onPress={() => {
                  setOpen(false);
                  chooseRoom(id);
                }}
              />
            ))}
          </View>
        </BottomModal>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  name: { flexShrink: 1 },
  rooms: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
}));
