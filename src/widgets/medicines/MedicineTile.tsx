import type { ReactElement } from 'react';

import type { Medicine } from '../../features/medicines/medicineSchema';
import { selectMember } from '../../features/members/memberSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { getHue } from '../../shared/theme/memberColours';
import { IconTile } from '../../shared/ui/IconTile';
import { FORM_ICONS } from './formIcons';

type MedicineTileProps = { medicine: Medicine; size?: number };

/** The icon of the medicine's form, in the colour of the member who takes it. */
export const MedicineTile = ({ medicine, size }: MedicineTileProps): ReactElement => {
  const colour = useAppSelector(state => selectMember(state, medicine.memberId)?.colour);
  return <IconTile icon={FORM_ICONS[medicine.form]} hue={getHue(colour ?? '')} size={size} />;
};
