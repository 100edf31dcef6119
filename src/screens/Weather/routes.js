export { RainMapScreen as RainMap } from './RainMapScreen.jsx';
export { WeatherScreen as Weather } from './WeatherScreen.jsx';
