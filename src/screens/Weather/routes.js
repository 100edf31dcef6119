export { WeatherScreen as Weather } from './WeatherScreen.jsx';
