import ArticleScreen from './articles/ArticleScreen';
import ArticlesScreen from './articles/ArticlesScreen';
import BranchesScreen from './reach/BranchesScreen';
import ContactsScreen from './reach/ContactsScreen';

export const contentScreens = {
  Articles: () => ArticlesScreen,
  Article: () => ArticleScreen,
  Branches: () => BranchesScreen,
  Contacts: () => ContactsScreen,
};
