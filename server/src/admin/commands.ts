throw new Error(`Unknown command: ${process.argv[2]}`);
