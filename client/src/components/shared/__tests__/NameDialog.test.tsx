import { fireEvent, screen } from '@testing-library/react-native';
import { Commands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';

import { openTestProject } from '../../../../test/openTestProject';
import { renderScreen } from '../../../../test/renderScreen';
import { NameDialog } from '../NameDialog';

// The real component sends the commands that these tests are about.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

async function renderDialog() {
  const context = await openTestProject();
  jest.useFakeTimers();
  await renderScreen(
    <NameDialog
      isOpen
      title="Rename"
      initialName="hero"
      confirmLabel="Rename"
      validateName={() => undefined}
      onConfirm={jest.fn()}
      onClose={jest.fn()}
    />,
    context,
  );
}

beforeEach(() => {
  jest.spyOn(Commands, 'setTextAndSelection').mockImplementation();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('NameDialog', () => {
  it('sends the focus command, which selects the initial name on iOS', async () => {
    await renderDialog();

    expect(screen.getByLabelText('Name').parent.instance.focus).toHaveBeenCalledTimes(1);
  });

  it('does not overwrite the native text after a keystroke', async () => {
    await renderDialog();

    fireEvent(screen.getByLabelText('Name'), 'change', {
      nativeEvent: { text: 'heron', eventCount: 1 },
    });

    expect(screen.getByLabelText('Name')).toHaveProp('text', 'heron');
    expect(Commands.setTextAndSelection).toHaveBeenCalledTimes(0);
  });
});
