import { createI18n } from './createI18n';
import { formatDate } from './dateText';

afterEach(() => jest.restoreAllMocks());

it("follows a change of the device's time zone", () => {
  const translator = createI18n(['en-GB']);
  const texts = [-60, 300].map(offsetMinutes => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);
    return formatDate(translator, 'time', '2027-01-07T18:05:00Z');
  });
  expect(texts).toEqual(['19:05', '13:05']);
});
