/** Time zone ids are ASCII; these are the Portuguese-speaking cities that lose an accent. */
const ACCENTED_CITIES: Record<string, string> = {
  Araguaina: 'Araguaína',
  Belem: 'Belém',
  Cuiaba: 'Cuiabá',
  Eirunepe: 'Eirunepé',
  Maceio: 'Maceió',
  Santarem: 'Santarém',
  Sao_Paulo: 'São Paulo',
  Sao_Tome: 'São Tomé',
};

export function getCityName(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return ACCENTED_CITIES[city] ?? city.replaceAll('_', ' ');
}
