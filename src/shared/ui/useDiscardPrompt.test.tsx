import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '../../../test/renderUi';
import { Button } from './Button';
import { FormScreen } from './FormScreen';
import { useDiscardPrompt } from './useDiscardPrompt';

const Stack = createNativeStackNavigator();

const List = () => null;

const Editor = ({ navigation, route }) => {
  const { discardDialog, allowLeaving } = useDiscardPrompt(route.params.hasChanges);
  const save = () => {
    allowLeaving();
    navigation.goBack();
  };
  return (
    <FormScreen title="Editor" footer={<Button label="Save" onPress={save} />}>
      {discardDialog}
    </FormScreen>
  );
};

const renderEditor = params =>
  renderUi(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor', params }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={List} />
        <Stack.Screen name="Editor" component={Editor} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

const queryEditor = () => screen.queryByText('Editor', { hidden: true });

test('a form without changes closes at once', () => {
  renderEditor({ hasChanges: false });
  pressButton('Back');
  expect(queryEditor()).toBeNull();
});

test('Keep editing stays on a changed form', () => {
  renderEditor({ hasChanges: true });
  pressButton('Back');
  pressButton('Keep editing');
  expect(queryEditor()).toBeOnTheScreen();
});

test('Discard leaves a changed form', () => {
  renderEditor({ hasChanges: true });
  pressButton('Back');
  pressButton('Discard');
  expect(queryEditor()).toBeNull();
});

test('a save leaves a changed form without a prompt', () => {
  renderEditor({ hasChanges: true });
  pressButton('Save');
  expect(queryEditor()).toBeNull();
});
