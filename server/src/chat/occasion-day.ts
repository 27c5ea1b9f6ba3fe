import type { Occasion, Season, Weather } from '@outfit/contract';
import type { Day } from '../outfits/composer/brief';
import { readOutlook } from '../outfits/outlook';
import { mainPlan, occasionOf } from '../outfits/week';
import { readOccasion } from './reading';
import type { TypedWeather } from './reading/amounts';
import type { Turn } from './turn';

export interface Setting {
  occasion: Occasion;
  day: Day;
  placeName?: string;
  /** Sentences that say what the answer goes by. */
  basis: string[];
}

const TEMP_OF_FEEL = { cold: 4, hot: 29 };
const TEMP_OF_SEASON: Record<Season, number> = { spring: 16, summer: 26, autumn: 14, winter: 5 };

/** What the user says of the weather overrules the forecast, as far as it goes. */
function withTypedWeather(day: Day, { tempC, feel, sky }: TypedWeather): Day {
  const nearer = feel === 'hot' ? Math.max : Math.min;
  const felt =
    sky === 'snow' ? Math.min(day.tempC, 1) : feel ? nearer(day.tempC, TEMP_OF_FEEL[feel]) : day.tempC;
  const weather: Weather = {
    tempC: tempC ?? felt,
    condition: sky ?? day.weather?.condition ?? 'cloudy',
    rainChance: sky ? 100 : (day.weather?.rainChance ?? 0),
  };
  return { ...day, tempC: weather.tempC, weather };
}

function dateOf({ topic, today, closet }: Turn): string {
  const coming = closet.planned
    .filter(({ date, occasion }) => date >= today && occasion === topic.occasion && occasion !== 'everyday')
    .map(({ date }) => date);
  return topic.date ?? (topic.occasion && coming.sort()[0]) ?? today;
}

/** The occasion, day and weather to dress for, from the thread, the planner and the forecast. */
export async function settingOf(turn: Turn): Promise<Setting & { statedWeather: Weather | null }> {
  const { topic, closet, question, say } = turn;
  const outlook = await readOutlook(turn.forecaster, topic.place ?? question, closet.wearer);
  let day = outlook.day(dateOf(turn));
  if (!outlook.place && question.season)
    day = { ...day, season: question.season, tempC: TEMP_OF_SEASON[question.season] };
  if (!day.weather && question.weather)
    day = { ...day, weather: question.weather, tempC: question.weather.tempC };
  const forecast = day.weather;
  if (topic.weather) day = withTypedWeather(day, topic.weather);

  const planned = topic.occasion ? undefined : mainPlan(closet, day.date);
  const occasion = topic.occasion ?? (planned ? await occasionOf(planned, closet, readOccasion) : 'everyday');

  // A temperature that was only guessed from "cold" is never shown.
  const statedWeather =
    topic.weather?.tempC !== undefined || day.tempC === forecast?.tempC ? day.weather : null;
  const basis = planned?.plan.label ? [say('chat.fromPlan', { label: planned.plan.label })] : [];
  if (topic.weather) basis.push(say('chat.typedWeather'));
  else if (forecast) {
    const rainChance = (forecast.rainChance / 100).toLocaleString(turn.language, { style: 'percent' });
    const condition = say(`weather.${forecast.condition}`, { defaultValue: forecast.condition });
    basis.push(say('chat.forecast', { tempC: forecast.tempC, condition, rainChance }));
  } else basis.push(say('chat.noForecast'));
  return { occasion, day, placeName: topic.place?.name ?? outlook.place?.name, basis, statedWeather };
}
