export { PlannerScreen as Planner } from './PlannerScreen.jsx';
