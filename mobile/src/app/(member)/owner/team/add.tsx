export { AddEmployeeScreen as default } from '../../../../features/team/AddEmployeeScreen';
