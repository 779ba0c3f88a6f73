import { fireEvent, screen } from '@testing-library/react-native';
import { Button, useToast } from '../../../components/ui';
import { pressControl } from '../../support/pressControl';
import { renderInSession } from '../../support/render';

function SaveButton({ onUndo }: { onUndo: () => void }) {
  const showToast = useToast();
  return (
    <Button
      label="Save"
      onPress={() => showToast({ message: 'Saved', action: { label: 'Undo', onPress: onUndo } })}
    />
  );
}

it('hides on a press of its message, without running its action', async () => {
  const onUndo = jest.fn();
  await renderInSession(<SaveButton onUndo={onUndo} />);
  await pressControl('Save');

  fireEvent.press(screen.getByText('Saved'));

  expect(screen.queryByText('Saved')).toBeNull();
  expect(onUndo).not.toHaveBeenCalled();
});
