export { EditPlanScreen as default } from '../../../../features/catalogue/EditPlanScreen';
