export const contentScreens = {
  Articles: () => import('./articles/ArticlesScreen'),
  Article: () => import('./articles/ArticleScreen'),
  Branches: () => import('./reach/BranchesScreen'),
  Contacts: () => import('./reach/ContactsScreen'),
};
