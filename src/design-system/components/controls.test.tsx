import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDeferred, renderElement } from '@testing';

import { Button, ChipRow, CodeInput, Stepper, Switch } from '.';

describe('Button', () => {
  test('ignores presses while its action is pending', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    await renderElement(<Button label="Pay" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Pay' }));
    fireEvent.press(screen.getByRole('button', { name: 'Pay' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('is busy until its action settles', async () => {
    const action = createDeferred();
    await renderElement(<Button label="Pay" onPress={() => action.promise} />);

    fireEvent.press(screen.getByRole('button'));
    expect(screen.getByRole('button')).toBeBusy();
    await act(async () => action.resolve());

    expect(screen.getByRole('button')).not.toBeBusy();
  });
});

describe('CodeInput', () => {
  test.each(['482913', '482 913', 'Valid for 10 minutes: 482913 is your code.'])(
    'completes when %j is pasted',
    async text => {
      const onComplete = jest.fn();
      await renderElement(
        <CodeInput
          label="Code"
          length={6}
          value=""
          onChangeText={jest.fn()}
          onComplete={onComplete}
        />,
      );

      fireEvent.changeText(screen.getByLabelText('Code'), text);

      expect(onComplete).toHaveBeenCalledWith('482913');
    },
  );

  test('does not complete again when a surplus digit is typed', async () => {
    const onComplete = jest.fn();
    await renderElement(
      <CodeInput
        label="Code"
        length={4}
        value="4827"
        onChangeText={jest.fn()}
        onComplete={onComplete}
      />,
    );

    fireEvent.changeText(screen.getByLabelText('Code'), '48271');

    expect(onComplete).not.toHaveBeenCalled();
  });
});

test('ChipRow exposes its selection as a checked radio', async () => {
  const options = [
    { value: 'new', label: 'New', count: 2 },
    { value: 'done', label: 'Done' },
  ];
  await renderElement(
    <ChipRow label="Status" options={options} value="new" onChange={jest.fn()} />,
  );

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('New 2');
});

test('Switch reports the opposite of its value', async () => {
  const onChange = jest.fn();
  await renderElement(<Switch label="Online" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Online', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('Stepper cannot exceed its maximum', async () => {
  await renderElement(<Stepper label="Tomatoes" value={3} max={3} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Increase Tomatoes' })).toBeDisabled();
});
