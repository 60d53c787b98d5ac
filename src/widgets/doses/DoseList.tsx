import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DoseLog } from '../../features/doses/doseLogSchema';
import { sortBy } from '../../shared/lib/records';
import { useDelayedValue } from '../../shared/lib/useDelayedValue';
import { Card } from '../../shared/ui/Card';
import { DoseRow } from './DoseRow';
import { ANSWER_FEEDBACK_MS, DOUBLE_TAP_MS } from './tapTiming';

type DoseListProps = { doses: DoseLog[]; areRowsPressable?: boolean; testID?: string };

const joinIds = (doses: DoseLog[]): string => doses.map(({ id }) => id).join('\n');

/** Keeps the previous order, unless a dose has joined the list. */
const keepOrder = (doses: DoseLog[], previousIds: string[]): DoseLog[] =>
  doses.every(({ id }) => previousIds.includes(id))
    ? sortBy(doses, ({ id }) => previousIds.indexOf(id))
    : doses;

/**
 * A card of doses in which a tap cannot land on the wrong one: an answered row stays where it is
 * while it shows its check, and presses are ignored for a moment after the rows have moved.
 */
export const DoseList = ({ doses, areRowsPressable, testID }: DoseListProps): ReactElement => {
  const previousIds = useDelayedValue(joinIds(doses), ANSWER_FEEDBACK_MS).split('\n');
  const orderedDoses = keepOrder(doses, previousIds);
  const order = joinIds(orderedDoses);
  const hasJustMoved = useDelayedValue(order, DOUBLE_TAP_MS) !== order;

  return (
    <Card variant="divided" style={hasJustMoved && styles.inert} testID={testID}>
      {orderedDoses.map(dose => (
        <DoseRow key={dose.id} dose={dose} isPressable={areRowsPressable} shouldNameDay />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
