/** Makes sold in North America with their common models. Other makes and models are taken as the caller says them. */
export const MODELS_BY_MAKE: Record<string, string> = {
  Acura: 'ILX, Integra, MDX, RDX, TL, TLX, TSX',
  'Alfa Romeo': 'Giulia, Stelvio',
  Audi: 'A3, A4, A5, A6, A8, e-tron, Q3, Q5, Q7, Q8',
  BMW: '3 Series, 4 Series, 5 Series, 7 Series, i3, i4, M3, X1, X3, X5, X7',
  Buick: 'Enclave, Encore, Envision, LaCrosse, LeSabre, Regal',
  Cadillac: 'CT5, CTS, Escalade, Lyriq, SRX, XT4, XT5',
  Chevrolet:
    'Blazer, Bolt, Camaro, Colorado, Corvette, Cruze, Equinox, Impala, Malibu, Silverado, Suburban, Tahoe, Trailblazer, Traverse, Trax, Volt',
  Chrysler: 'Pacifica, PT Cruiser, Sebring, Town and Country',
  Dodge: 'Caravan, Challenger, Charger, Dart, Durango, Grand Caravan, Journey',
  Fiat: '500X',
  Ford: 'Bronco, EcoSport, Edge, Escape, Expedition, Explorer, F-150, F-250, F-350, Fiesta, Focus, Fusion, Maverick, Mustang, Ranger, Taurus, Transit',
  Genesis: 'G70, G80, GV70, GV80',
  GMC: 'Acadia, Canyon, Sierra, Terrain, Yukon',
  Honda: 'Accord, Civic, CR-V, Element, Fit, HR-V, Insight, Odyssey, Passport, Pilot, Prologue, Ridgeline',
  Hummer: 'H2, H3',
  Hyundai: 'Accent, Elantra, Ioniq, Ioniq 5, Kona, Palisade, Santa Fe, Sonata, Tucson, Veloster',
  Infiniti: 'G35, G37, Q50, QX50, QX60, QX80',
  Jaguar: 'F-Pace, F-Type, XF',
  Jeep: 'Cherokee, Compass, Gladiator, Grand Cherokee, Liberty, Patriot, Renegade, Wagoneer, Wrangler',
  Kia: 'Carnival, EV6, Forte, K5, Niro, Optima, Rio, Sedona, Seltos, Sorento, Soul, Sportage, Telluride',
  'Land Rover': 'Defender, Discovery, Range Rover',
  Lexus: 'ES 350, GX 460, NX 300, RX 350',
  Lincoln: 'Aviator, Corsair, MKZ, Nautilus, Navigator, Town Car',
  Maserati: 'Ghibli, Levante',
  Mazda: 'CX-3, CX-30, CX-5, CX-50, CX-9, CX-90, Miata, MX-5',
  'Mercedes-Benz': 'C-Class, C300, E-Class, E350, GLC, GLE, S-Class, Sprinter',
  Mercury: 'Grand Marquis, Mariner, Mountaineer',
  Mini: 'Clubman, Cooper, Countryman',
  Mitsubishi: 'Eclipse, Lancer, Mirage, Outlander',
  Nissan: 'Altima, Armada, Frontier, Kicks, Leaf, Maxima, Murano, Pathfinder, Rogue, Sentra, Titan, Versa',
  Pontiac: 'G6, Grand Am, Grand Prix',
  Porsche: 'Boxster, Cayenne, Macan, Panamera, Taycan',
  Ram: 'ProMaster',
  Rivian: 'R1S, R1T',
  Saturn: 'Aura, Ion',
  Scion: 'FR-S, tC, xB',
  Subaru: 'Ascent, BRZ, Crosstrek, Forester, Impreza, Legacy, Outback, WRX',
  Suzuki: 'Grand Vitara, SX4',
  Tesla: 'Cybertruck, Model 3, Model S, Model X, Model Y',
  Toyota:
    '4Runner, Avalon, Camry, Corolla, Highlander, Land Cruiser, Prius, RAV4, Sequoia, Sienna, Tacoma, Tundra, Venza, Yaris',
  Volkswagen: 'Atlas, Beetle, Golf, GTI, Jetta, Passat, Taos, Tiguan',
  Volvo: 'S60, V60, XC40, XC60, XC90',
};

export const MAKE_ALIASES: Record<string, string> = {
  Benz: 'Mercedes-Benz',
  Chevy: 'Chevrolet',
  Infinity: 'Infiniti',
  Mercedes: 'Mercedes-Benz',
  VW: 'Volkswagen',
};

/** Makes and models that are also ordinary words. They count only beside a year, a make or a model. */
export const AMBIGUOUS_NAMES =
  'A3, A4, A5, A6, A8, Accent, Bolt, Charger, Compass, Dodge, Edge, Element, Encore, Escape, Fiesta, Fit, i3, i4, Journey, Kicks, Leaf, Mini, Terrain, Transit, Volt';
