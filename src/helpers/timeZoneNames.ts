import type { Language } from '../i18n/languages';

type CityNames = Record<string, string>;

/** Time zone ids are ASCII; these are the Portuguese-speaking cities that lose an accent. */
const ACCENTED_CITIES: CityNames = {
  Araguaina: 'Araguaína',
  Belem: 'Belém',
  Cuiaba: 'Cuiabá',
  Eirunepe: 'Eirunepé',
  Maceio: 'Maceió',
  Santarem: 'Santarém',
  Sao_Paulo: 'São Paulo',
  Sao_Tome: 'São Tomé',
};

/** The zones where most Portuguese speakers abroad live. Others keep their English name. */
const PORTUGUESE_CITIES: CityNames = {
  ...ACCENTED_CITIES,
  Amsterdam: 'Amsterdã',
  Asuncion: 'Assunção',
  Azores: 'Açores',
  Berlin: 'Berlim',
  Bogota: 'Bogotá',
  Brussels: 'Bruxelas',
  Cape_Verde: 'Cabo Verde',
  Lisbon: 'Lisboa',
  London: 'Londres',
  Luxembourg: 'Luxemburgo',
  Madrid: 'Madri',
  Mexico_City: 'Cidade do México',
  Montevideo: 'Montevidéu',
  New_York: 'Nova York',
  Rome: 'Roma',
  Tokyo: 'Tóquio',
  Zurich: 'Zurique',
};

export function getCityName(timeZone: string, language: Language): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  const names = language === 'pt-BR' ? PORTUGUESE_CITIES : ACCENTED_CITIES;
  return names[city] ?? city.replaceAll('_', ' ');
}
