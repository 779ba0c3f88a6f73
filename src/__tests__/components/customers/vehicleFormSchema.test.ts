import { getVehicleFormValues, VehicleFormSchema } from '../../../components/customers/vehicleFormSchema';

function parseForm(values: object) {
  return VehicleFormSchema.safeParse({ ...getVehicleFormValues(undefined), make: 'Honda', ...values });
}

it.each(['38410', '38,410', '38.410', ' 38 410 mi', '38,410 miles'])('reads the mileage "%s"', (mileage) => {
  expect(parseForm({ mileage }).data?.mileage).toBe(38410);
});

it('reads a lowercase VIN with spaces', () => {
  expect(parseForm({ vin: '1hg cm826 33a004352 ' }).data?.vin).toBe('1HGCM82633A004352');
});

it('gives null for the optional fields that are blank', () => {
  expect(parseForm({}).data).toEqual({ vin: null, year: null, make: 'Honda', model: '', mileage: null });
});

it.each([
  [{ vin: '1HGCM82633AO04352' }, 'letter O'],
  [{ vin: 'iHGCM82633A004352' }, 'letter I'],
  [{ vin: '1HGCM82633AQ04352' }, 'letter Q'],
  [{ vin: '1HGCM82633A00435#' }, 'only letters and digits'],
  [{ vin: '1HGCM82633A00435' }, 'This one has 16'],
  [{ mileage: '2,000,001' }, '0 to 2,000,000'],
  [{ mileage: '38410.5' }, 'whole miles'],
  [{ year: '22' }, 'four-digit'],
  [{ make: ' ' }, 'a make, a model or a VIN'],
])('rejects %j and names the cause', (values, expectedCause) => {
  expect(parseForm(values).error?.issues[0]?.message).toContain(expectedCause);
});
