/** Common service type names, as each language writes them inside a sentence. */
const SERVICE_NAMES: Record<string, string>[] = [
  { en: 'oil change', es: 'cambio de aceite', fr: 'changement d’huile' },
  { en: 'oil and filter change', es: 'cambio de aceite y filtro', fr: 'changement d’huile et de filtre' },
  { en: 'tire rotation', es: 'rotación de llantas', fr: 'permutation des pneus' },
  { en: 'tire replacement', es: 'cambio de llantas', fr: 'remplacement des pneus' },
  { en: 'tire repair', es: 'reparación de llanta', fr: 'réparation de pneu' },
  { en: 'tire service', es: 'servicio de llantas', fr: 'entretien des pneus' },
  { en: 'brake inspection', es: 'revisión de frenos', fr: 'inspection des freins' },
  { en: 'brake service', es: 'servicio de frenos', fr: 'entretien des freins' },
  { en: 'brake repair', es: 'reparación de frenos', fr: 'réparation des freins' },
  { en: 'alignment', es: 'alineación', fr: 'alignement' },
  { en: 'wheel alignment', es: 'alineación de ruedas', fr: 'alignement des roues' },
  { en: 'battery test', es: 'prueba de batería', fr: 'test de batterie' },
  { en: 'battery service', es: 'servicio de batería', fr: 'entretien de la batterie' },
  { en: 'battery replacement', es: 'cambio de batería', fr: 'remplacement de la batterie' },
  { en: 'diagnostic', es: 'diagnóstico', fr: 'diagnostic' },
  { en: 'scheduled maintenance', es: 'mantenimiento programado', fr: 'entretien périodique' },
  { en: 'maintenance', es: 'mantenimiento', fr: 'entretien' },
  { en: 'inspection', es: 'inspección', fr: 'inspection' },
  { en: 'multi-point inspection', es: 'inspección multipunto', fr: 'inspection multipoint' },
  { en: 'state inspection', es: 'inspección estatal', fr: 'inspection obligatoire' },
  { en: 'recall', es: 'llamado a revisión', fr: 'rappel du constructeur' },
  { en: 'recall repair', es: 'reparación por llamado a revisión', fr: 'réparation liée à un rappel' },
  { en: 'A/C service', es: 'servicio de aire acondicionado', fr: 'entretien de la climatisation' },
  { en: 'transmission service', es: 'servicio de transmisión', fr: 'entretien de la transmission' },
  { en: 'detailing', es: 'limpieza detallada', fr: 'nettoyage complet' },
];

/**
 * Returns a service type's name for use inside a sentence in `language`.
 * A name that has no known translation is returned as the manager typed it.
 */
export function localizeServiceName(name: string, language: string): string {
  const lowercaseName = name.toLowerCase();
  const translations = SERVICE_NAMES.find((names) =>
    Object.values(names).some((translation) => translation.toLowerCase() === lowercaseName),
  );
  return translations?.[language] ?? name;
}
