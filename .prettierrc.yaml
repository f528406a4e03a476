printWidth: 100
semi: false
singleQuote: true
