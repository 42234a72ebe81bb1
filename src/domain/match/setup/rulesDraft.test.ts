import { SPORT_KEYS } from '../rules';
import { SPORT_TEMPLATES } from '../templates';
import { createDraft, evaluateDraft, isDraftDirty, parseDraft } from './rulesDraft';

function evaluateEdits(sport, edits) {
  return evaluateDraft({ base: SPORT_TEMPLATES[sport], edits });
}

function createDuration(minutes, seconds = '') {
  return { minutes, seconds };
}

it.each(SPORT_KEYS)('an unedited %s draft gives its template', sport => {
  expect(parseDraft(createDraft(SPORT_TEMPLATES[sport]))).toEqual(SPORT_TEMPLATES[sport]);
});

it.each([
  ['10', '', 600],
  ['', '10', 10],
  ['', '90', 90],
  ['120', '0', 7200],
  [' ７ ', '30', 450],
  ['', ' ', null],
])('reads "%s" minutes and "%s" seconds as %s s', (minutes, seconds, expectedSeconds) => {
  const draft = { base: SPORT_TEMPLATES.custom, edits: { periodSeconds: { minutes, seconds } } };
  expect(parseDraft(draft).periodSeconds).toBe(expectedSeconds);
});

it.each([
  ['targetScore', '0', 'outOfRange'],
  ['targetScore', '100', 'outOfRange'],
  ['targetScore', '2e1', 'outOfRange'],
  ['periods', '', 'outOfRange'],
  ['periods', '10', 'outOfRange'],
  ['winBy', '', 'outOfRange'],
  ['periodSeconds', createDuration('0'), 'duration'],
  ['periodSeconds', createDuration('0', '9'), 'duration'],
  ['periodSeconds', createDuration('120', '1'), 'duration'],
  ['periodSeconds', createDuration('7.30'), 'duration'],
  ['periodSeconds', createDuration('2', '300'), 'secondsOutOfRange'],
  ['pointSteps', [], 'pointSteps'],
  ['pointSteps', [1, 2, 3, 4, 5], 'pointSteps'],
  ['scoreCap', '24', 'capBelowTarget'],
  ['decidingTarget', '26', 'decidingAboveTarget'],
  ['decidingCap', '14', 'decidingCapBelowTarget'],
  ['servesPerTurn', '5', 'needsRotatingServe'],
  ['playOnPoints', '2', 'needsClock'],
  ['overtimeSeconds', createDuration('3'), 'needsNoTarget'],
])('in volleyball, refuses %s = %j with %s', (name, value, expectedError) => {
  expect(evaluateEdits('volleyball', { [name]: value }).errors).toEqual({ [name]: expectedError });
});

it.each([
  [
    { periodSeconds: createDuration('2'), overtimeSeconds: createDuration('3') },
    { overtimeSeconds: 'overtimeAbovePeriod' },
  ],
  [
    { periodSeconds: createDuration(''), overtimeSeconds: createDuration('3') },
    { overtimeSeconds: 'needsClock' },
  ],
  [{ targetScore: '', scoreCap: '9' }, { scoreCap: 'needsTarget' }],
  [{ targetScore: '7', scoreCap: '9', winBy: '1' }, { scoreCap: 'capNeedsMargin' }],
  [{ targetScore: '7', scoreCap: '7', winBy: '2' }, { winBy: 'marginNeedsHigherCap' }],
  [
    { targetScore: '7', periods: '1', decidingTarget: '5' },
    { decidingTarget: 'needsDecidingGame' },
  ],
  [
    { targetScore: '7', periods: '4', decidingTarget: '5' },
    { decidingTarget: 'needsDecidingGame' },
  ],
])('refuses %j, in which one value would be ignored', (edits, expectedErrors) => {
  expect(evaluateEdits('custom', edits).errors).toEqual(expectedErrors);
});

it('reports a cap below the target while another field is invalid', () => {
  expect(evaluateEdits('badminton', { scoreCap: '20', periods: '0' }).errors).toEqual({
    scoreCap: 'capBelowTarget',
    periods: 'outOfRange',
  });
});

it('does not check a cap against an invalid target', () => {
  expect(evaluateEdits('custom', { scoreCap: '9', targetScore: '777' }).errors).toEqual({
    targetScore: 'outOfRange',
  });
});

it('accepts an empty required field that does not apply', () => {
  expect(evaluateEdits('custom', { winBy: '' }).errors).toEqual({});
});

it('hides the rules that do not apply', () => {
  expect(evaluateEdits('football', {}).visibleFieldNames).toEqual([
    'targetScore',
    'periods',
    'periodSeconds',
    'overtimeSeconds',
    'clockDirection',
    'pointSteps',
    'foulLimit',
    'foulReset',
  ]);
});

it('keeps a field that does not apply visible while the user clears it', () => {
  expect(evaluateEdits('football', { scoreCap: '' }).visibleFieldNames).toContain('scoreCap');
});

it.each([
  [{ periods: '2', periodSeconds: createDuration('45') }, false],
  [{ periodSeconds: createDuration('45', '30') }, true],
])('a football draft with %j is dirty: %s', (edits, expected) => {
  expect(isDraftDirty({ base: SPORT_TEMPLATES.football, edits })).toBe(expected);
});
