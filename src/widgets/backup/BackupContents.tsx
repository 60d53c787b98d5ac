import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Backup } from '../../features/backup/backupFormat';
import { isAnswered } from '../../features/doses/doseLog';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../shared/theme/tokens';
import { Avatar } from '../../shared/ui/Avatar';
import { Divider } from '../../shared/ui/Divider';
import { Text } from '../../shared/ui/Text';

type BackupContentsProps = { backup: Backup };

export const BackupContents = ({ backup }: BackupContentsProps): ReactElement => {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const totals = [
    { label: t('restore.events'), count: backup.events.length },
    { label: t('restore.medicines'), count: backup.medicines.length },
    { label: t('restore.doses'), count: backup.doseLogs.filter(isAnswered).length },
  ];
  return (
    <View style={styles.panel}>
      <View style={styles.wrappingRow}>
        {backup.members.map(({ id, name, colour }) => (
          <View key={id} style={styles.member}>
            <Avatar name={name} colour={colour} size={28} />
            <Text variant="label" style={styles.name}>
              {name}
            </Text>
          </View>
        ))}
      </View>
      <Divider />
      <View style={styles.wrappingRow}>
        {totals.map(({ label, count }) => (
          <View key={label} accessible style={styles.total}>
            <Text variant="heading">{t('restore.count', { count })}</Text>
            <Text variant="secondary" tone="secondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  panel: {
    backgroundColor: colours.background,
    borderRadius: RADIUS.control,
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  wrappingRow: {
    columnGap: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
  },
  member: { alignItems: 'center', flexDirection: 'row', gap: 6, maxWidth: '100%' },
  name: { minWidth: 0 },
  total: { flexGrow: 1 },
}));
