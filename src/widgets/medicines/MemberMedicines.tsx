import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { selectToday } from '../../features/clock/clockSlice';
import { isOfferedAsNeeded, sortMedicines } from '../../features/medicines/medicinePhase';
import { selectMedicines } from '../../features/medicines/medicineSelectors';
import type { Member } from '../../features/members/memberSchema';
import { useAppSelector } from '../../features/store/hooks';
import { Avatar } from '../../shared/ui/Avatar';
import { Divider } from '../../shared/ui/Divider';
import { SectionHeading } from '../../shared/ui/SectionHeading';
import { AsNeededSummary } from '../doses/AsNeededSummary';
import { MedicineCard } from './MedicineCard';

/** A member's heading and medicine cards. Renders nothing for a member without medicines. */
export const MemberMedicines = memo(({ member }: { member: Member }): ReactElement | null => {
  const today = useAppSelector(selectToday);
  const medicines = useAppSelector(
    state => selectMedicines(state).filter(({ memberId }) => memberId === member.id),
    shallowEqual,
  );
  if (medicines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={member.name}
        leading={<Avatar name={member.name} colour={member.colour} size={24} />}
      />
      {sortMedicines(medicines, today).map(medicine => (
        <MedicineCard key={medicine.id} medicine={medicine}>
          {isOfferedAsNeeded(medicine) && (
            <>
              <Divider />
              <AsNeededSummary medicine={medicine} buttonVariant="secondary" />
            </>
          )}
        </MedicineCard>
      ))}
    </>
  );
});
