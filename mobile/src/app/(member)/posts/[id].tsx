export { PostScreen as default } from '../../../features/postDetail/PostScreen';
