import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDateTime } from '../../shared/time/localDateTime';
import type { OccurrenceKey } from '../events/occurrences';
import type { EditScope } from '../events/seriesEdits';

export type TabParamList = {
  Calendar: undefined;
  Medicines: undefined;
  Family: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EventDetail: OccurrenceKey;
  EventEditor:
    | { mode: 'create'; start?: LocalDateTime; memberId?: string }
    | ({ mode: 'edit'; scope: EditScope } & OccurrenceKey);
  MedicineDetail: { medicineId: string; isPickupOpen?: boolean };
  MedicineEditor: { mode: 'create'; memberId?: string } | { mode: 'edit'; medicineId: string };
  MemberProfile: { memberId: string };
  MemberEditor: { mode: 'create' } | { mode: 'edit'; memberId: string };
  Report: { memberId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
