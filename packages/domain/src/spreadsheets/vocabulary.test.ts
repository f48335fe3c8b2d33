import { expect, it } from 'vitest';

import { parseSpreadsheetImport } from '../index';
import { LANGUAGES } from '../messages/languages';

const parseText = (table, text) =>
  parseSpreadsheetImport(new TextEncoder().encode(text), { table, locale: 'en-US' });

it.each([
  'Tier;Datum;Gewicht (kg)\nRex;05. Mrz 20;4,2\nSumme;;4,2',
  'Tier;Wiegedatum;Gewicht in Gramm\nRex;Do, 05.03.2020;4200\nDurchschnitt:;;4200 g',
  'Tier;Datum;Gewicht\n;;[g]\nRex;5.3.2020;4200',
  'Mascota;Fecha;Peso (kg)\nRex;jueves, 5 de marzo de 2020;4,2\nTotal;;4,2',
  'Animal;Date;Poids en kg\nRex;jeu. 5 mars 2020;4,2\nMoyenne;;4,2',
  'Animale;Data;Peso\nRex;5-mar-20;4,2 chili\nTotale;;4,2',
  'Huisdier;Datum;Gewicht (kg)\nRex;5-mrt-20;4,2\nTotaal;;4,2',
  'Zwierzę;Data;Waga [kg]\nRex;5 marca 2020 r.;4,2\nRazem;;4,2',
  'Animal;Data;Peso (kg)\nRex;quinta-feira, 5 de março de 2020;4,2\nSoma;;4,2',
  '名前,日付,体重（ｋｇ）\nRex,2020年3月5日(木),４．２\n合計,,4.2',
  'ペット,測定日,体重kg\nRex,令和2年3月5日,4.2',
])('reads the weights %j', async (text) => {
  expect(await parseText('weights', text)).toEqual({
    rows: [{ pet: 'Rex', date: '2020-03-05', valueKg: 4.2 }],
    errors: [],
  });
});

it.each([
  'Name;Tierart;Geschlecht;Kastriert\nA;Hund;weiblich;nein\nB;Hund;Rüde;WAHR',
  'Name;Tierart;Geschlecht\nA;Hund;Hündin, nicht kastriert\nB;Katze;Kater (kastriert)',
  'Nombre;Especie;Sexo;Esterilizado\nA;Perro;Hembra;No\nB;Perro;Macho;Sí',
  'Nom;Espece;Sexe;Stérilisé\nA;Chien;Femelle;FAUX\nB;Chien;Mâle;oui',
  'Nome;Specie;Sesso;Sterilizzato\nA;Cane;femmina;no\nB;Cane;maschio;VERO',
  'Naam;Diersoort;Geslacht;Gecastreerd\nA;Hond;teef;ONWAAR\nB;Hond;reu;ja',
  'Imię;Gatunek;Płeć;Kastracja\nA;Pies;samica;FAŁSZ\nB;Pies;samiec;tak',
  'Nome;Espécie;Sexo;Castrado\nA;Cão;fêmea;não\nB;Cão;macho;sim',
  '名前,種類,性別,避妊・去勢\nA,犬,メス,未\nB,犬,ｵｽ,去勢済み',
])('reads the pets %j', async (text) => {
  expect(await parseText('pets', text)).toMatchObject({
    rows: [
      { name: 'A', sex: 'female', neutered: false },
      { name: 'B', sex: 'male', neutered: true },
    ],
    errors: [],
  });
});

it.each([
  ['Datum;Wiederholung', 'alle 3 Monate', 'zweimal täglich'],
  ['Fecha;Frecuencia', 'cada tres meses', '2 veces al día'],
  ['Date;Fréquence', 'tous les 3 mois', 'deux fois par jour'],
  ['Data;Frequenza', 'ogni 3 mesi', 'ogni 12 ore'],
  ['Datum;Herhaling', 'om de 3 maanden', '2x per dag'],
  ['Data;Częstotliwość', 'co 3 miesiące', 'dwa razy dziennie'],
  ['Data;Frequência', 'a cada 3 meses', 'duas vezes ao dia'],
  ['日付;頻度', '3ヶ月ごと', '1日2回'],
])('reads the repeats under %s', async (header, quarterly, twiceDaily) => {
  const text = `${header}\n2020-03-05;${quarterly}\n2020-03-05;${twiceDaily}`;
  expect(await parseText('healthEntries', text)).toMatchObject({
    rows: [
      { repeat: 'monthly', repeatInterval: 3 },
      { repeat: 'daily', repeatInterval: 1, additionalTimes: ['21:00'] },
    ],
    errors: [],
  });
});

it.each([
  ['Start;Frequency;End', 'q12h;2020-03-18'],
  ['From;Frequency;Duration', 'BID;2 weeks'],
  ['Started;Frequency;Duration (days)', 'BID;14'],
  ['von;Häufigkeit;bis', '2x täglich;18.03.2020'],
  ['ab;Häufigkeit;Dauer', '2x täglich;14 Tage'],
  ['Fecha inicio;Pauta;Fecha fin', 'cada 12 horas;18/03/2020'],
  ['Du;Fréquence;Au', 'matin et soir;18/03/2020'],
  ['Data inizio;Frequenza;Data fine', 'ogni 12 ore;18/03/2020'],
  ['Vanaf;Hoe vaak;T/m', '2dd;18-3-2020'],
  ['Od;Częstotliwość;Do', '2 razy dziennie;18.03.2020'],
  ['Início;Frequência;Duração', 'de 12 em 12 horas;14 dias'],
  ['Data início;Frequência;Data fim', '12/12h;18/03/2020'],
  ['開始;頻度;期間', '朝晩;14日間'],
])('ends the course under %s', async (header, cells) => {
  expect(await parseText('healthEntries', `${header}\n2020-03-05;${cells}`)).toMatchObject({
    rows: [{ start: '2020-03-05T09:00', additionalTimes: ['21:00'], end: '2020-03-18' }],
    errors: [],
  });
});

it.each(['until better', '14'])(
  'does not repeat a course of the length %j without end',
  async (length) => {
    const text = `Date;Repeat;Duration\n2020-03-05;daily;${length}`;
    expect(await parseText('healthEntries', text)).toMatchObject({
      rows: [{ repeat: 'none', details: `Duration: ${length}\nRepeat: daily` }],
      errors: [{ isRowKept: true }],
    });
  },
);

it('does not end a vaccination with its protection', async () => {
  const text = 'Vaccine;Date;Duration;Next due\nRabies;2020-03-05;12 months;2021-03-05';
  expect((await parseText('healthEntries', text)).rows).toMatchObject([
    { repeat: 'yearly', end: null },
  ]);
});

it.each(['Name;Geb.-Datum;Chip-Nr.', 'Nombre;Fecha nacimiento;Nº chip', 'Nom;Né(e) le;N° de puce'])(
  'reads the abbreviated headers %s',
  async (header) => {
    expect(await parseText('pets', `${header};Species\nRex;2020-03-05;985;Dog`)).toMatchObject({
      rows: [{ birthDate: '2020-03-05', microchip: '985' }],
    });
  },
);

it.each(['1,5 comprimé', '1 Tablette', '5 tabletek'])('reads %s as tablets', async (dose) => {
  const { rows } = await parseText('healthEntries', `Date;Dose\n2020-03-05;${dose}`);
  expect(rows).toMatchObject([{ doseUnit: 'tablet' }]);
});

it.each([
  ['2020-03-05;8 h 30 et 20 h', '08:30', ['20:00']],
  ['2020-03-05;8h 20h', '08:00', ['20:00']],
  ['5 mars 2020 à 8 h 30;', '08:30', []],
])('reads the French times in %j', async (line, time, additionalTimes) => {
  expect(await parseText('healthEntries', `Date;Heure;Fréquence\n${line};daily`)).toMatchObject({
    rows: [{ start: `2020-03-05T${time}`, additionalTimes }],
    errors: [],
  });
});

it('reads a half hour, and the yen sign of Shift_JIS', async () => {
  expect(await parseText('appointments', '日付;時間;費用\n2020/3/5;10時半;\\550')).toMatchObject({
    rows: [{ start: '2020-03-05T10:30', cost: 550 }],
    errors: [],
  });
});

it.each(['2 diaria', '2 diariamente', '2 quotidiennement', '2 dziennie', '2 tgl.', '2daily'])(
  'does not read the rate %j as an interval of 2 days',
  async (rate) => {
    expect(await parseText('healthEntries', `Date;Repeat\n2020-03-05;${rate}`)).toMatchObject({
      rows: [{ repeat: 'none' }],
      errors: [{ message: expect.stringContaining('Use Daily') }],
    });
  },
);

it.each(LANGUAGES)('reads every month and weekday as Intl writes it in %s', async (language) => {
  const dates = Array.from({ length: 12 }, (_, index) => new Date(Date.UTC(2020, index, 7)));
  for (const style of ['long', 'short']) {
    const options = { weekday: style, year: 'numeric', month: style, day: 'numeric' };
    const { format } = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    const lines = dates.map((date) => `\nRex\t${format(date)}`);
    expect(await parseText('events', `Pet\tDate${lines.join('')}`)).toMatchObject({
      rows: dates.map((date) => ({ date: date.toISOString().slice(0, 10) })),
      errors: [],
    });
  }
});
