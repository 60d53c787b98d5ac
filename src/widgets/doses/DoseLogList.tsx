import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listLoggedDoses } from '../../features/doses/doseHistory';
import type { DoseLog } from '../../features/doses/doseLogSchema';
import type { DoseHistory } from '../../features/doses/useDoseHistory';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SCREEN_GUTTER, SPACING } from '../../shared/theme/tokens';
import type { LocalDate } from '../../shared/time/localDate';
import { LoadingState } from '../../shared/ui/LoadingState';
import { SCREEN_CONTENT_STYLE } from '../../shared/ui/ScreenBody';
import { Text } from '../../shared/ui/Text';
import { DoseLogRow } from './DoseLogRow';

type DoseLogListProps = Pick<DoseHistory, 'months' | 'status'> & {
  today: LocalDate;
  /** Makes each row pressable. It must keep its identity between renders. */
  onCorrect?: (dose: DoseLog) => void;
  /** The cards above the log, which scroll with it. */
  children: ReactNode;
};

/** A new dose shifts every row, so the list holds only the pages that scrolling has reached. */
const PAGE_DOSE_COUNT = 100;

const getDoseKey = ({ id }: DoseLog): string => id;

/** A new dose is added at the top, and must not scroll the cards above it away. */
const SCROLL_ANCHORING = { disabled: true };

export const DoseLogList = ({
  months,
  status,
  today,
  onCorrect,
  children,
}: DoseLogListProps): ReactElement => {
  const { t } = useTranslation('doses');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [maxDoseCount, setMaxDoseCount] = useState(PAGE_DOSE_COUNT);
  const loggedDoses = useMemo(
    () => listLoggedDoses(months, today).slice(0, maxDoseCount),
    [maxDoseCount, months, today],
  );
  const hasDoses = loggedDoses.length > 0;

  const addPage = (): void => setMaxDoseCount(loggedDoses.length + PAGE_DOSE_COUNT);

  const renderDose = useCallback<ListRenderItem<DoseLog>>(
    ({ item }) => <DoseLogRow dose={item} onPress={onCorrect} />,
    [onCorrect],
  );

  const header = (
    <View style={styles.header}>
      {children}
      <View style={styles.titleBar}>
        <Text variant="bodyStrong" isCentred isHeader style={styles.title}>
          {t('log.title')}
          {hasDoses && onCorrect && <Text tone="secondary"> · {t('log.correctionHint')}</Text>}
        </Text>
        <View style={styles.cardTop} />
      </View>
    </View>
  );

  const footer = (
    <View style={[styles.cardBottom, { marginBottom: insets.bottom + SPACING.lg }]}>
      {status === 'loading' && <LoadingState message={t('log.loading')} />}
      {status === 'failed' && (
        <Text tone="secondary" isCentred>
          {t('log.failed')}
        </Text>
      )}
      {status === 'complete' && !hasDoses && (
        <>
          <Text variant="rowTitle" isCentred>
            {t('log.emptyTitle')}
          </Text>
          <Text tone="secondary" isCentred>
            {t('log.emptyMessage')}
          </Text>
        </>
      )}
    </View>
  );

  return (
    <FlashList
      data={loggedDoses}
      renderItem={renderDose}
      keyExtractor={getDoseKey}
      onEndReached={addPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      testID="doseLog"
    />
  );
};

const useStyles = createThemedStyles(({ colours }) => {
  const roundedTop = { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card };
  return {
    content: { paddingHorizontal: SCREEN_GUTTER },
    header: { gap: SCREEN_CONTENT_STYLE.gap },
    titleBar: { ...roundedTop, backgroundColor: colours.inputBackground },
    title: { paddingHorizontal: SPACING.lg, paddingVertical: 9 },
    cardTop: {
      ...roundedTop,
      backgroundColor: colours.surface,
      height: RADIUS.card,
      marginBottom: -SPACING.md,
    },
    cardBottom: {
      backgroundColor: colours.surface,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
      paddingBottom: RADIUS.card,
      paddingHorizontal: SPACING.lg,
    },
  };
});
