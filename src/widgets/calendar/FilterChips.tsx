import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectCalendarFilter } from '../../features/calendar/calendarSelectors';
import { EVENT_CATEGORIES } from '../../features/events/eventSchema';
import { selectMembers } from '../../features/members/memberSelectors';
import { updateCalendarPreferences } from '../../features/settings/settingsThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { Chip } from '../../shared/ui/Chip';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { toggleItem } from '../../shared/ui/toggleItem';
import { CATEGORY_ICONS } from '../events/categoryIcons';
import { useIsHeaderCompact } from './useIsHeaderCompact';

export const FilterChips = memo(() => {
  const { t } = useTranslation(['calendar', 'events']);
  const dispatch = useAppDispatch();
  const members = useAppSelector(selectMembers);
  const { filterMemberIds, filterCategories } = useAppSelector(selectCalendarFilter);
  const isHeaderCompact = useIsHeaderCompact();

  const filterByMembers = (memberIds: string[]) =>
    dispatch(updateCalendarPreferences({ filterMemberIds: memberIds }));

  const memberChips = (
    <>
      <Chip
        label={t('everyone')}
        isSelected={filterMemberIds.length === 0}
        onPress={() => filterByMembers([])}
      />
      {members.map(member => (
        <Chip
          key={member.id}
          label={member.name}
          avatar={member}
          isSelected={filterMemberIds.includes(member.id)}
          onPress={() => filterByMembers(toggleItem(filterMemberIds, member.id))}
        />
      ))}
    </>
  );
  const categoryChips = EVENT_CATEGORIES.map(category => (
    <Chip
      key={category}
      variant="outlined"
      label={t(`events:categories.${category}`)}
      icon={CATEGORY_ICONS[category]}
      isSelected={filterCategories.includes(category)}
      onPress={() =>
        dispatch(
          updateCalendarPreferences({ filterCategories: toggleItem(filterCategories, category) }),
        )
      }
    />
  ));

  return isHeaderCompact ? (
    <ChipGroup isScrollable>
      {memberChips}
      {categoryChips}
    </ChipGroup>
  ) : (
    <>
      <ChipGroup isScrollable>{memberChips}</ChipGroup>
      <ChipGroup isScrollable>{categoryChips}</ChipGroup>
    </>
  );
});
