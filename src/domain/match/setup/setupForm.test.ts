import { SPORT_KEYS } from '../rules';
import { SPORT_TEMPLATES } from '../templates';
import { changeTargetScore, prefillRules } from './prefill';
import { rulesFormSchema, teamsFormSchema } from './setupForm';

function parseTeams(firstName, secondName, firstSide = 'home') {
  const createTeam = (name, side) => ({ name, side, colour: '#000000', photoUri: null });
  return teamsFormSchema.safeParse({
    first: createTeam(firstName, firstSide),
    second: createTeam(secondName, firstSide === 'home' ? 'away' : 'home'),
  });
}

function parseRules(sport, fields) {
  return rulesFormSchema.safeParse({ ...prefillRules(sport, 'down'), ...fields });
}

function listIssues({ error }) {
  return error?.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`) ?? [];
}

/** Clears the target and types `text` one key at a time. */
function typeTarget(values, text) {
  return ['', ...text].reduce(
    (current, _key, index) => changeTargetScore(current, text.slice(0, index)),
    values,
  );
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

describe('rules', () => {
  it.each(SPORT_KEYS)('the prefilled %s form gives its template', sport => {
    expect(parseRules(sport, {}).data).toEqual(SPORT_TEMPLATES[sport]);
  });

  it.each([
    ['10', '', 600],
    ['', '10', 10],
    ['120', '0', 7200],
    [' ７ ', '30', 450],
    ['', ' ', null],
  ])('reads "%s" minutes and "%s" seconds as %s s', (minutes, seconds, expectedSeconds) => {
    expect(parseRules('custom', { periodLength: { minutes, seconds } }).data.periodSeconds).toBe(
      expectedSeconds,
    );
  });

  it.each([
    [{ targetScore: '0' }, 'targetScore: outOfRange'],
    [{ targetScore: '100' }, 'targetScore: outOfRange'],
    [{ targetScore: '2e1' }, 'targetScore: outOfRange'],
    [{ periods: '' }, 'periods: outOfRange'],
    [{ periods: '10' }, 'periods: outOfRange'],
    [{ periodLength: { minutes: '0', seconds: '9' } }, 'periodLength.minutes: periodLength'],
    [{ periodLength: { minutes: '120', seconds: '1' } }, 'periodLength.minutes: periodLength'],
    [{ periodLength: { minutes: '7.30', seconds: '' } }, 'periodLength.minutes: periodLength'],
    [{ pointSteps: [] }, 'pointSteps: pointSteps'],
    [{ scoreCap: '24' }, 'scoreCap: capBelowTarget'],
    [{ decidingTarget: '26' }, 'decidingTarget: decidingAboveTarget'],
  ])('rejects %j', (fields, expectedIssue) => {
    expect(listIssues(parseRules('volleyball', fields))).toEqual([expectedIssue]);
  });

  it.each([
    ['basketball', 'down'],
    ['volleyball', 'up'],
    ['custom', 'up'],
  ])('with the count-up setting, %s counts %s', (sport, expectedDirection) => {
    expect(prefillRules(sport, 'up').clockDirection).toBe(expectedDirection);
  });
});

describe('typing a target', () => {
  it.each([
    ['basketball', '21', { periods: '1', winBy: '1' }],
    ['badminton', '15', { scoreCap: '30' }],
    ['badminton', '31', { scoreCap: '' }],
    ['volleyball', '21', { decidingTarget: '15' }],
    ['volleyball', '11', { decidingTarget: '11' }],
  ])('in %s, %s prefills %j', (sport, text, expectedFields) => {
    expect(typeTarget(prefillRules(sport, 'down'), text)).toMatchObject(expectedFields);
  });

  it('restores the periods when it is cleared again', () => {
    expect(typeTarget(typeTarget(prefillRules('basketball', 'down'), '21'), '').periods).toBe('4');
  });

  it('keeps a period count that the user typed', () => {
    expect(typeTarget({ ...prefillRules('basketball', 'down'), periods: '3' }, '21').periods).toBe(
      '3',
    );
  });
});
