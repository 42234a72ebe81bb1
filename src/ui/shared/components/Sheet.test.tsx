import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  Modal,
  ScrollView,
  TextInput,
} from 'react-native';

import { AppProviders } from '@ui/app/AppProviders';

import { setPlatform } from '../../../../test/nativeFakes/reactNative';
import { createRuntime, pressBack, pressButton } from '../../../../test/support/renderApp';
import { Simulation } from '../../../../test/support/simulation';
import { useBackButton } from '../hooks/useBackButton';
import { TouchGuardProvider } from '../touch/TouchGuardProvider';
import { Button } from './Button';
import { Screen } from './Screen';
import { Sheet, SheetBody } from './Sheet';
import { SheetHost } from './SheetHost';
import { TextField } from './TextField';

const Stack = createNativeStackNavigator();
const onScreenBack = jest.fn();

function NavigateButton() {
  const navigation = useNavigation();
  return <Button label="Navigate" onPress={() => navigation.navigate('Second')} />;
}

function FirstScreen() {
  const [sheetCount, setSheetCount] = useState(0);
  const [text, setText] = useState('old');
  useBackButton(() => onScreenBack());
  return (
    <Screen title="First screen">
      <Button label="Open" onPress={() => setSheetCount(1)} />
      {sheetCount > 0 && (
        <Sheet title="Lower sheet" onClose={() => setSheetCount(0)}>
          <SheetBody>
            <TextField label="Name" value={text} onChangeText={typed => setText(typed.trim())} />
            <Button label="Open another" onPress={() => setSheetCount(2)} />
            <NavigateButton />
          </SheetBody>
        </Sheet>
      )}
      {sheetCount > 1 && <Sheet title="Upper sheet" onClose={() => setSheetCount(1)} />}
    </Screen>
  );
}

const SecondScreen = () => <Screen title="Second screen" />;

function expectOnlyHeading(name) {
  expect(screen.getByRole('heading')).toHaveTextContent(name);
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Keyboard, 'dismiss');
  setPlatform('android');
  render(
    <AppProviders runtime={createRuntime(new Simulation().addDevice())}>
      <TouchGuardProvider>
        <SheetHost>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="First" component={FirstScreen} />
              <Stack.Screen name="Second" component={SecondScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </SheetHost>
      </TouchGuardProvider>
    </AppProviders>,
  );
  await pressButton('Open');
});

it('uses no native modal', () => {
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

it('hides its screen from screen readers', () => {
  expectOnlyHeading('Lower sheet');
});

it('moves a screen reader to its title', () => {
  fireEvent(screen.getByRole('heading'), 'layout');
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
});

it("closes on VoiceOver's escape gesture", () => {
  fireEvent(screen.getByRole('heading'), 'accessibilityEscape');
  expectOnlyHeading('First screen');
});

it("dismisses its screen's keyboard", () => {
  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

it('stays above the keyboard', async () => {
  const [scrim] = screen
    .getByLabelText('Lower sheet')
    .findAll(node => node.type === 'View' && node.props.onLayout);
  const layout = { x: 0, y: 0, width: 320, height: 640 };
  await act(async () => scrim.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 240 } }),
  );
  expect(scrim).toHaveStyle({ paddingBottom: 240 });
});

it("takes Android's Back before its screen does", async () => {
  fireEvent.changeText(screen.getByLabelText('Name'), 'renders the screen again');
  await pressBack();
  expectOnlyHeading('First screen');
  expect(onScreenBack).not.toHaveBeenCalled();
});

it("closes one sheet at a time on Android's Back", async () => {
  await pressButton('Open another');
  expectOnlyHeading('Upper sheet');
  await pressBack();
  expectOnlyHeading('Lower sheet');
});

it('reopens immediately after closing', async () => {
  await pressButton('Close', 'Open');
  expectOnlyHeading('Lower sheet');
});

it('does not cover a screen that opens while it is mounted', async () => {
  await pressButton('Navigate');
  expectOnlyHeading('Second screen');
});

describe('a field whose state is outside the sheet', () => {
  it('never renders the old text after a keystroke', () => {
    const renderInput = jest.spyOn(TextInput.prototype, 'render');
    const renderedValues = [];
    renderInput.mockImplementation(function () {
      renderedValues.push(this.props.value);
      return null;
    });
    fireEvent.changeText(screen.getByLabelText('Name'), 'new');
    renderInput.mockRestore();
    expect(new Set(renderedValues)).toEqual(new Set(['new']));
  });

  it('shows the value that its owner makes of the typed text', () => {
    fireEvent.changeText(screen.getByLabelText('Name'), 'old ');
    expect(screen.getByLabelText('Name')).toHaveProp('value', 'old');
  });
});

it('lets buttons in a screen and in a sheet take a tap without blurring a field', () => {
  const scrollViews = screen.UNSAFE_getAllByType(ScrollView);
  expect(scrollViews.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual([
    'handled',
    'handled',
  ]);
});
