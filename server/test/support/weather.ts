import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { consecutiveDates, localDate } from '@outfit/contract';

type Daily = Record<string, number | null>;

export interface WeatherServer {
  url: string;
  /** The query of each request. */
  asked: URLSearchParams[];
  close(): Promise<void>;
}

const MILD: Daily = {
  weather_code: 1,
  temperature_2m_max: 18,
  temperature_2m_min: 10,
  precipitation_probability_max: 5,
};

/** Speaks Open-Meteo's daily forecast format. `describe` gives a day's values, or throws to refuse the request. */
export async function startWeatherServer(
  describe: (day: number, latitude: number) => Daily = () => ({}),
  today = localDate(),
): Promise<WeatherServer> {
  const asked: URLSearchParams[] = [];

  function forecast({ pathname, searchParams: query }: URL): object {
    asked.push(query);
    const count = Number(query.get('forecast_days') ?? 7);
    const names = query.get('daily')?.split(',') ?? [];
    if (pathname !== '/v1/forecast') throw new Error('Not Found');
    if (count > 16) throw new Error('Forecast days is invalid. Allowed range 0 to 16.');
    if (names.some((name) => !(name in MILD))) throw new Error('Invalid daily variable');
    const time = consecutiveDates(today, count);
    const days = time.map((_, day) => ({ ...MILD, ...describe(day, Number(query.get('latitude'))) }));
    return {
      daily: { time, ...Object.fromEntries(names.map((name) => [name, days.map((day) => day[name])])) },
    };
  }

  const server = createServer((request, response) => {
    response.setHeader('content-type', 'application/json');
    try {
      response.end(JSON.stringify(forecast(new URL(request.url!, 'http://localhost'))));
    } catch (error) {
      response.writeHead(400).end(JSON.stringify({ error: true, reason: (error as Error).message }));
    }
  });
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    asked,
    close: () => new Promise((closed) => server.close(() => closed()).closeAllConnections()),
  };
}
