export { NewPlanScreen as default } from '../../../../features/catalogue/NewPlanScreen';
