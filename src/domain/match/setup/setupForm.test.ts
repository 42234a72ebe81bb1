import { teamsFormSchema } from './setupForm';

function parseTeams(firstName, secondName, firstSide = 'home') {
  const createTeam = (name, side) => ({ name, side, colour: '#000000', photoUri: null });
  return teamsFormSchema.safeParse({
    first: createTeam(firstName, firstSide),
    second: createTeam(secondName, firstSide === 'home' ? 'away' : 'home'),
  });
}

function listIssues({ error }) {
  return error?.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`) ?? [];
}

describe('names', () => {
  it.each([
    ['  Red \t Star\n', 'Red Star'],
    ['\u200BZoe\u0308\u00A0', 'Zoë'],
    ['Cut\uDFC0', 'Cut'],
    ['Cut \uD83C', 'Cut'],
    ['👨‍👩‍👧‍👦'.repeat(24), '👨‍👩‍👧‍👦'.repeat(24)],
  ])('accepts %j', (text, expectedName) => {
    expect(parseTeams(text, 'Otters').data.home.name).toBe(expectedName);
  });

  it.each([
    [' ', 'Otters', 'first.name: nameEmpty'],
    ['\u200D', 'Otters', 'first.name: nameEmpty'],
    ['Falcons', 'W'.repeat(25), 'second.name: nameTooLong'],
    ['Zoë', ' ZOE\u0308', 'second.name: nameDuplicate'],
    ['Straße', 'STRASSE', 'second.name: nameDuplicate'],
    ['ＡＢＣ', 'abc', 'second.name: nameDuplicate'],
  ])('rejects %j with %j', (firstName, secondName, expectedIssue) => {
    expect(listIssues(parseTeams(firstName, secondName))).toEqual([expectedIssue]);
  });

  it('assigns each team to its chosen side', () => {
    expect(parseTeams('Falcons', 'Otters', 'away').data.home.name).toBe('Otters');
  });
});
