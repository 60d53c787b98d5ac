import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MemberFormValues } from '../../features/members/memberForm';
import { MEMBER_ROLES, type MemberInput } from '../../features/members/memberSchema';
import { SPACING } from '../../shared/theme/tokens';
import { Avatar } from '../../shared/ui/Avatar';
import { Card } from '../../shared/ui/Card';
import { ColourPicker } from '../../shared/ui/ColourPicker';
import { ControlledTextField } from '../../shared/ui/ControlledTextField';
import { Field } from '../../shared/ui/Field';
import { Icon } from '../../shared/ui/Icon';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';

type MemberFieldsProps = {
  control: Control<MemberFormValues, unknown, MemberInput>;
  isLastParent: boolean;
  isActiveMember: boolean;
};

export const MemberFields = ({
  control,
  isLastParent,
  isActiveMember,
}: MemberFieldsProps): ReactElement => {
  const { t } = useTranslation('family');
  const name = useWatch({ control, name: 'name' });
  const { field: colour } = useController({ control, name: 'colour' });
  const { field: role } = useController({ control, name: 'role' });
  const roleHint = isActiveMember && role.value === 'child' ? 'ownDemotion' : role.value;

  return (
    <>
      <Card>
        <View style={styles.preview}>
          <Avatar name={name} colour={colour.value} size={72} />
          {name.trim() === '' && (
            <View style={styles.placeholder}>
              <Icon icon={UserRound} tone="onFill" size={32} />
            </View>
          )}
        </View>
        <ControlledTextField
          control={control}
          name="name"
          label={t('editor.name')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <ColourPicker label={t('editor.colour')} value={colour.value} onChange={colour.onChange} />
        <ControlledTextField
          control={control}
          name="birthYear"
          label={t('editor.birthYear')}
          placeholder={t('editor.birthYearPlaceholder')}
          inputMode="numeric"
        />
      </Card>
      <Card>
        <Field
          label={t('editor.role')}
          hint={t(`editor.roleHints.${isLastParent ? 'lastParent' : roleHint}`)}
        >
          <SegmentedControl
            label={t('editor.role')}
            options={MEMBER_ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
            value={role.value}
            onChange={role.onChange}
            isDisabled={isLastParent}
          />
        </Field>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center', marginBottom: -SPACING.sm },
  placeholder: { position: 'absolute' },
});
