export { NewPromotionScreen as default } from '../../../../features/promotions/NewPromotionScreen';
