import { describe, expect, it } from 'vitest';
import { getCommand, getCommands } from './interpreterContext.ts';

describe('names', () => {
  const namePrompt = { expectedAnswer: 'name' };

  it.each([
    ['Marcus Bell', 'Marcus Bell'],
    ["yeah it's marcus bell", 'Marcus Bell'],
    ["Will O'Brien", "Will O'Brien"],
    ['An Nguyen', 'An Nguyen'],
    ['Domingo Pérez', 'Domingo Pérez'],
    ['Henry Ford', 'Henry Ford'],
    ['Roger', 'Roger'],
    ['Tom French', 'Tom French'],
    ['me llamo Juan de la Cruz', 'Juan de la Cruz'],
    ["je m'appelle Jean-Luc Tremblay", 'Jean-Luc Tremblay'],
  ])('reads "%s" as only a name', (text, name) => {
    expect(getCommands(text, namePrompt)).toEqual([{ type: 'setName', name }]);
  });

  it.each([
    ['t i m', 'Tim'],
    ['Jon Smith, S-M-Y-T-H', 'Jon Smyth'],
    ['d as in David o e as in Eric', 'Doe'],
    ['Marcus, b e double l', 'Marcus Bell'],
  ])('applies the spelling in "%s"', (text, name) => {
    expect(getCommand('setName', text, namePrompt).name).toBe(name);
  });

  it('finds a name after a greeting in a transcript without capitals', () => {
    expect(getCommand('setName', 'hi this is tom baker i need an oil change').name).toBe('Tom Baker');
  });

  it('finds a full name beside a phone number in an answer with no known introduction', () => {
    expect(getCommand('setName', 'You can call Ann Lee at 312-555-0142', namePrompt).name).toBe('Ann Lee');
  });

  it.each(['why do you need that', 'tomorrow', 'oil change', 'goodbye', 'will you repeat that'])(
    'does not take "%s" for a name',
    (text) => {
      expect(getCommand('setName', text, namePrompt)).toBeUndefined();
    },
  );

  it.each([
    'this is ridiculous',
    'hi this is regarding my car',
    "it's for March",
    'I am calling about my Honda Civic, 312 555 0117',
  ])('finds no unprompted name in "%s"', (text) => {
    expect(getCommand('setName', text)).toBeUndefined();
  });
});

describe('a shared number', () => {
  const sharedNumber = {
    expectedAnswer: 'name',
    customers: [
      { id: 'marcus', name: 'Marcus Bell' },
      { id: 'lucia', name: 'Lucía Bell' },
    ],
  };

  it.each([
    ['this is Marcus', 'marcus'],
    ['Markus Bell', 'marcus'],
    ['soy Lucia', 'lucia'],
  ])('selects the customer for "%s"', (text, customerId) => {
    expect(getCommands(text, sharedNumber)).toEqual([{ type: 'selectCustomer', customerId }]);
  });

  it.each(['Mr. Bell', 'Dana Bell', 'Marcus Jones', "I'm not Marcus", "Marcus's wife"])(
    'selects nobody for "%s"',
    (text) => {
      expect(getCommand('selectCustomer', text, sharedNumber)).toBeUndefined();
    },
  );
});

describe('vehicles', () => {
  const vehiclePrompt = {
    expectedAnswer: 'vehicle',
    vehicles: [
      { id: 'accord', year: 2003, make: 'Honda', model: 'Accord EX' },
      { id: 'pilot', year: 2021, make: 'Honda', model: 'Pilot' },
    ],
  };

  it.each([
    ['2010 Camry', 2010, 'Toyota', 'Camry'],
    ['twenty nineteen honda crv', 2019, 'Honda', 'CR-V'],
    ["it's an oh eight Civic", 2008, 'Honda', 'Civic'],
    ['a 94 chevy Silverado', 1994, 'Chevrolet', 'Silverado'],
    ['ford f one fifty with 2000 miles', null, 'Ford', 'F-150'],
    ['2022 Polestar 2', 2022, 'Polestar', '2'],
    ['2019 Mazda 3', 2019, 'Mazda', '3'],
    ['Chrysler 300, 2012', 2012, 'Chrysler', '300'],
    ['a 2018 Accord', 2018, 'Honda', 'Accord'],
    ['un Nissan Sentra dos mil dieciocho', 2018, 'Nissan', 'Sentra'],
    ['une Corolla deux mille vingt', 2020, 'Toyota', 'Corolla'],
  ])('describes "%s"', (text, year, make, model) => {
    expect(getCommands(text, vehiclePrompt)).toEqual([{ type: 'setVehicle', year, make, model }]);
  });

  it.each([
    ['the Accord', 'accord'],
    ['the 2021', 'pilot'],
    ['the second one', 'pilot'],
    ['not the Accord, the Pilot', 'pilot'],
  ])('selects the vehicle on file for "%s"', (text, vehicleId) => {
    expect(getCommands(text, vehiclePrompt)).toEqual([{ type: 'selectVehicle', vehicleId }]);
  });

  it.each(['can you fit me in', 'the charger is broken', "d'accord", 'a customer since 2018'])(
    'finds no vehicle in "%s"',
    (text) => {
      expect(getCommand('setVehicle', text)).toBeUndefined();
    },
  );
});

describe('phone numbers', () => {
  it.each([
    '(312) 555-0117',
    'three one two five five five oh one one seven',
    'three twelve, triple five, zero one seventeen',
    'trescientos doce cinco cinco cinco cero uno diecisiete',
    'trois un deux cinq cent cinquante-cinq zéro un dix-sept',
  ])('reads "%s"', (text) => {
    expect(getCommands(text, { expectedAnswer: 'phone' })).toEqual([
      { type: 'setPhone', digits: '3125550117' },
    ]);
  });
});
