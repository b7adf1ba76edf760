import { zipSync } from 'fflate';
import { writeXlsx, type WriteSheet } from 'hucre';
import { describe, expect, it } from 'vitest';
import { parseRoster } from './parseRoster';

const HEADER = 'Name,Employee ID,Station,Shift,Email';
const ROW = "Zoë O'Neil,00123,4,B,zoe@example.org";
const MEMBER = { name: "Zoë O'Neil", employeeId: '00123', station: '4', shift: 'B', email: 'zoe@example.org' };

function parseCsv(csv: string) {
  return parseRoster(Buffer.from(csv));
}

async function parseWorkbook(...sheets: Partial<WriteSheet>[]) {
  const namedSheets = sheets.map((sheet, index) => ({ name: `Sheet${index + 1}`, ...sheet }));
  return parseRoster(Buffer.from(await writeXlsx({ sheets: namedSheets })));
}

describe('CSV', () => {
  const cleanCsv = `${HEADER}\n${ROW}\n`;

  it.each([
    ['no irregularity', cleanCsv],
    ['a byte-order mark', `\ufeff${cleanCsv}`],
    ['semicolons', cleanCsv.replaceAll(',', ';')],
    ['tabs', cleanCsv.replaceAll(',', '\t')],
    ['mixed line ends', `${HEADER}\r\n${ROW}\r`],
    ['a title with commas above semicolons', `Roster, January 8, 2027\n\n${cleanCsv.replaceAll(',', ';')}`],
    ['export details that include "Name"', `Name:,Roster export\n${cleanCsv}`],
    [
      'export details with as many known words as the header',
      `Name:,All,ID:,All,Station:,4,Shift:,B,Email:,Any\n${cleanCsv}`,
    ],
    ['a colon after each heading', `${HEADER.replaceAll(',', ':,')}:\n${ROW}`],
    ['headings for groups of columns', `Employee,,Station\n${cleanCsv}`],
    ['payroll headings', `Personnel,EE ID,Station Assignment,Shift/Platoon,Employee Email\n${ROW}`],
    ['"Firefighter" as the name heading', cleanCsv.replace('Name', 'Firefighter')],
    [
      'name parts in parentheses',
      "Name (Last),Name (First),ID,Station,Shift,Email\nO'Neil,Zoë,00123,4,B,zoe@example.org",
    ],
    ['an id protected by an apostrophe', cleanCsv.replace('00123', "'00123")],
    ['empty rows', `${HEADER}\n\n,,,,\n  \n${ROW}\n,,,,\n`],
    ['a delimiter after each row', `${HEADER}\n${ROW},\n`],
    ['a repeated header', `${cleanCsv}${HEADER}\n`],
    ['other headings', `FULL NAME,Badge #,Station No.,Platoon,E-mail address (work)\n${ROW}`],
    ['first and last names', "Last_Name,First_Name,Emp No,Station,Shift,Email\nO'Neil,Zoë,00123,4,B,zoe@example.org"],
    ['"Name" beside "Surname"', "Name,Surname,ID,Station,Shift,Email\nZoë,O'Neil,00123,4,B,zoe@example.org"],
    ['a row number headed "ID" beside the employee id', `ID,${HEADER}\n1,${ROW}`],
    ['spaces around values', `${HEADER}\n Zoë\u00a0O'Neil , "00123", 4, B, ZOE@example.org`],
    ['decomposed accents and a curly apostrophe', cleanCsv.normalize('NFD').replace("'", '’')],
    ['an integer with a decimal point', cleanCsv.replace(',4,', ',4.0,')],
    ['scientific notation that has every digit', cleanCsv.replace(',4,', ',4.0E+00,')],
    ['an id protected as a formula', cleanCsv.replace('00123', '="00123"')],
  ])('reads a file with %s', async (_, csv) => {
    expect(await parseCsv(csv)).toMatchObject({ entries: [{ member: MEMBER }], errors: [] });
  });

  it('reads absent columns and "n/a" as null', async () => {
    const { entries } = await parseCsv('Name,Station\nAlex Sample,N/A');

    expect(entries[0].member).toEqual({
      name: 'Alex Sample',
      employeeId: null,
      station: null,
      shift: null,
      email: null,
    });
  });

  it.each(['=SUM(A1)', "<b>O'Neil</b>", '李小龙'])('keeps the name %s as text', async (name) => {
    expect((await parseCsv(`Name\n${name}`)).entries).toMatchObject([{ member: { name } }]);
  });

  it('reads a single column that is followed by semicolons', async () => {
    expect((await parseCsv('Name;\nAlex Sample;')).entries).toMatchObject([{ member: { name: 'Alex Sample' } }]);
  });

  it('prefers the heading "Name" to the title "Firefighter"', async () => {
    expect(await parseCsv('Firefighter\nName\nAlex Sample')).toMatchObject({ entries: [{ rowNumber: 3 }], errors: [] });
  });

  it('does not take the rank "Firefighter" for a header', async () => {
    await expect(parseCsv('Alex Sample,Firefighter,4\nRiley Demo,Captain,7')).rejects.toThrow('No header row');
  });

  it('reads a member whose rank and schedule are both known headings', async () => {
    const { entries } = await parseCsv('Name,Rank,Schedule\nAlex Sample,Firefighter,Shift');

    expect(entries).toMatchObject([{ member: { name: 'Alex Sample' } }]);
  });

  it('reports the columns that it ignores', async () => {
    expect((await parseCsv('Rank,Name\nCaptain,Alex Sample')).ignoredColumns).toEqual(['Rank']);
  });

  it.each([
    [',00124,4,B,', 'The name is missing'],
    ['Riley Demo,00123,4,B,', 'Row 2 has the same employee ID'],
    ['Riley Demo,00124,4,B,riley', 'The value in the email column must be an email address'],
    ['Demo, Riley,00124,4,B,riley@example.org', 'more values than the header has columns'],
    ['Riley Demo,1.23457E+11,4,B,', 'The employee ID 1.23457E+11 was reformatted as a number'],
    ['Riley Demo,"1,234",4,B,', 'The employee ID 1,234 was reformatted as a number'],
    ['Riley Demo,00124,#REF!,B,', 'the spreadsheet error #REF!'],
    [`${'A'.repeat(101)},00124,4,B,`, 'The name must be at most 100 characters'],
    ['Total,1,,,', 'totals row'],
    ['Station 7,,,,', 'a heading or a footer'],
    ['Engine #7,,,,', 'a heading or a footer'],
    ['A-Shift,,,,', 'a heading or a footer'],
    ['25 employees,,,,', 'a heading or a footer'],
    ['Source: payroll,,,,', 'a heading or a footer'],
    ['End of report,,,,', 'a heading or a footer'],
    ['(VACANT),,4,B,', `"(VACANT)" is not a member's name`],
    ['TBD,,4,B,', `"TBD" is not a member's name`],
  ])('reports the row %s by its number', async (row, expectedCause) => {
    const roster = await parseCsv(`${cleanCsv}\n${row}`);

    expect(roster).toMatchObject({
      entries: [{ member: MEMBER }],
      errors: [{ rowNumber: 4, message: expect.stringContaining(expectedCause) }],
    });
  });
});

describe('xlsx', () => {
  const rows = [HEADER.split(','), ["Zoë O'Neil", '00123', 4, 'B', 'zoe@example.org']];

  it.each([
    ['one sheet', [{ rows }]],
    ['a title above the header', [{ rows: [['Roster'], [], ...rows] }]],
    ['a sheet of notes first', [{ rows: [['Exported from payroll']] }, { rows }]],
    ['a hidden older roster', [{ rows }, { rows, hidden: true }]],
    [
      'an id that a number format pads with zeros',
      [{ rows, cells: new Map([['1,1', { value: 123, style: { numFmt: '00000' } }]]) }],
    ],
  ])('reads a workbook with %s', async (_, sheets) => {
    expect(await parseWorkbook(...sheets)).toMatchObject({ entries: [{ member: MEMBER }], errors: [] });
  });

  it('applies a merged cell to each of its rows', async () => {
    const merges = [{ startRow: 1, endRow: 2, startCol: 2, endCol: 2 }];

    const { entries } = await parseWorkbook({ rows: [...rows, ['Riley Demo']], merges });

    expect(entries.map(({ member }) => member.station)).toEqual(['4', '4']);
  });

  it('refuses to choose between two roster sheets', async () => {
    await expect(parseWorkbook({ rows }, { rows })).rejects.toThrow('The sheets "Sheet1" and "Sheet2" both list names');
  });

  it('refuses a workbook that unpacks to more than 50 MB', async () => {
    const file = Buffer.from(zipSync({ 'xl/sharedStrings.xml': new Uint8Array(51 * 1024 * 1024) }, { level: 1 }));

    await expect(parseRoster(file)).rejects.toThrow('unpacks to more than 50 MB');
  });
});

it.each([
  ['is empty', Buffer.alloc(0)],
  ['no members below its header', Buffer.from(HEADER)],
  ['No header row has a name column', Buffer.from(ROW)],
  ['Two columns have a heading like "Name"', Buffer.from('Name,Name\nAlex,Sample')],
  ['Row 2 has a misplaced quotation mark', Buffer.from('Name\n"Alex Sample\nRiley Demo')],
  ['Row 4 starts a second table', Buffer.from('Name,Station\nAlex Sample,4\n\nName,Station,Shift\nRiley Demo,7,A')],
  ['The header continues in row 2', Buffer.from('Name,,Station\nFirst,Last,\nAlex,Sample,4')],
  ['not UTF-8', Buffer.from('Name\nZoë Sample', 'latin1')],
  ['old .xls format', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['damaged', Buffer.from('PK\x03\x04 truncated')],
  ['larger than 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1)],
  ['counting empty ones', Buffer.from(`Name${'\n'.repeat(100_001)}Alex`)],
  ['more than 16,384 columns', Buffer.from(`Name${','.repeat(16_384)}`)],
  ['more than 20,000 rows', Buffer.from(`Name${'\nAlex'.repeat(20_001)}`)],
  [
    'Row 3 starts a second table',
    Buffer.from('Name,Station,Shift\nAlex Sample,4,B\nName,Shift,Station\nRiley Demo,A,7'),
  ],
])('refuses a file with the cause "%s"', async (expectedCause, file) => {
  await expect(parseRoster(file)).rejects.toThrow(expectedCause);
});

it('reports an unquoted comma that shifts values into an empty last column', async () => {
  const roster = await parseCsv('Name,Station,Shift\nSample, Alex,4,\nRiley Demo,7,A');

  expect(roster.errors).toMatchObject([{ rowNumber: 2, message: expect.stringContaining('more values') }]);
});
