import { fireEventAsync, screen } from '@testing-library/react-native';
import { ScreenHeader, useUnsavedChangesGuard } from '../../../components/ui';
import { renderScreen } from '../../support/render';

function EditedForm() {
  const { leaveScreen } = useUnsavedChangesGuard(true);
  return <ScreenHeader title="Form" action={{ label: 'Save', onPress: leaveScreen }} />;
}

describe('useUnsavedChangesGuard', () => {
  it.each([
    [['Back', 'Keep editing'], 'Current'],
    [['Back', 'Discard'], 'Previous'],
    [['Save'], 'Previous'],
  ])('after pressing %j shows the route "%s"', async (labels, expectedRouteName) => {
    const { navigationRef } = await renderScreen(EditedForm);

    for (const name of labels) await fireEventAsync.press(screen.getByRole('button', { name }));

    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRouteName);
  });
});
