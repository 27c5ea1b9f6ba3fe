import { afterAll, expect, test, vi } from 'vitest';
import { startWeatherServer } from '../../test/support/weather';
import { createForecaster, loadCities, seasonOf, usualHighC } from '.';

const DAYS = [
  { temperature_2m_max: 7.4, weather_code: 73, precipitation_probability_max: 80 },
  { temperature_2m_max: null },
  { temperature_2m_min: null, weather_code: 63, precipitation_probability_max: null },
  { weather_code: null, temperature_2m_max: 0 },
] as Record<string, number | null>[];

const weather = await startWeatherServer((day, latitude) => {
  if (latitude === 1) throw new Error('No data is available for this location');
  return DAYS[day] ?? {};
}, '2027-03-01');
afterAll(() => weather.close());

test('reads sixteen days, and does without the values that are null', async () => {
  const days = await createForecaster(weather.url, vi.fn())({ latitude: 52.52437, longitude: 13.41053 });
  expect(days.slice(0, 3)).toEqual([
    { date: '2027-03-01', tempC: 7.4, minC: 10, condition: 'snow', rainChance: 80 },
    { date: '2027-03-03', tempC: 18, minC: 18, condition: 'rain', rainChance: 100 },
    { date: '2027-03-04', tempC: 0, minC: 10, condition: 'cloudy', rainChance: 5 },
  ]);
  expect(days.at(-1)!.date).toBe('2027-03-16');
  expect(Object.fromEntries(weather.asked.at(-1)!)).toMatchObject({ latitude: '52.52', timezone: 'auto' });
});

test.each(['', '/', '/v1', '/v1/forecast'])(
  'asks once for one place, with %j after the address',
  async (path) => {
    const forecast = createForecaster(weather.url + path, vi.fn());
    const before = weather.asked.length;
    const answers = await Promise.all([1, 2, 3].map(() => forecast({ latitude: 5, longitude: 5 })));
    expect([answers[2]!.length, weather.asked.length - before]).toEqual([15, 1]);
  },
);

test('a refusal or a dead server gives no forecast, and is reported', async () => {
  const onError = vi.fn();
  expect(await createForecaster(weather.url, onError)({ latitude: 1, longitude: 1 })).toEqual([]);
  expect(String(onError.mock.calls[0])).toContain('No data is available');

  const dead = await startWeatherServer();
  await dead.close();
  expect(await createForecaster(dead.url, onError)({ latitude: 2, longitude: 2 })).toEqual([]);
  expect(onError).toHaveBeenCalledTimes(2);
});

test('finds cities by any of their names', async () => {
  const cities = await loadCities();
  const names = [
    'münchen',
    '東京',
    'القاهرة',
    'Москва',
    'Bombay',
    ' Sao Paulo ',
    'Paris',
    'Paris, US',
    'London, Canada',
    'Porto',
    'Roma',
    'Wien',
  ];
  expect(names.map((name) => cities.named(name)?.country).join(' ')).toBe(
    'DE JP EG RU IN BR FR US CA PT IT AT',
  );
  expect(['Nowhereville', ',', '.*'].map(cities.named)).toEqual([undefined, undefined, undefined]);
});

test('seasons follow the hemisphere, and the tropics are never cold', () => {
  expect([seasonOf('2027-01-10', 52), seasonOf('2027-01-10', -34), seasonOf('2027-12-01', 52)]).toEqual([
    'winter',
    'summer',
    'winter',
  ]);
  expect(usualHighC('2027-01-10', 52)).toBeLessThan(8);
  expect(Math.min(usualHighC('2027-01-10', -34), usualHighC('2027-01-10', 6))).toBeGreaterThan(24);
});
