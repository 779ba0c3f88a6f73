import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhoneField } from '../../../components/ui';
import '../../../i18n';

describe('PhoneField', () => {
  it.each([
    ['3125550117', '(312) 555-0117'],
    ['+1 312-555-0117', '(312) 555-0117'],
    ['3125', '(312) 5'],
    ['(312) ', '(312'],
    ['+44 20 7946 0958', '+44 20 7946 0958'],
    ['31255501179', '31255501179'],
  ])('reports "%s" as "%s"', (text, expected) => {
    const onChangeText = jest.fn();
    render(<PhoneField label="Mobile" value="" onChangeText={onChangeText} />);

    fireEvent.changeText(screen.getByLabelText('Mobile'), text);

    expect(onChangeText).toHaveBeenCalledWith(expected);
  });
});
