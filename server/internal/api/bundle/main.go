// Command bundle merges the per-feature contract files into one OpenAPI document.
//
// Usage: bundle <input directory> <output file>
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"
	"slices"

	"go.yaml.in/yaml/v3"
)

const header = "# Code generated from openapi/*.yaml by `npm run generate`. DO NOT EDIT.\n"

// sharedSections are the mappings that several files add keys to. Any other repeated key is an error.
var sharedSections = []string{"/paths", "/components", "/components/schemas", "/components/parameters"}

func main() {
	if err := writeBundle(os.Args[1], os.Args[2]); err != nil {
		log.Fatal(err)
	}
}

func writeBundle(inputDirectory, outputPath string) error {
	paths, err := filepath.Glob(filepath.Join(inputDirectory, "*.yaml"))
	if err != nil {
		return err
	}
	basePath := filepath.Join(inputDirectory, "base.yaml")
	featurePaths := slices.DeleteFunc(paths, func(path string) bool { return path == basePath })

	bundle := &yaml.Node{Kind: yaml.MappingNode}
	for _, path := range append([]string{basePath}, featurePaths...) {
		if err := mergeFile(bundle, path); err != nil {
			return fmt.Errorf("merge %s: %w", path, err)
		}
	}

	output := bytes.NewBufferString(header)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(bundle); err != nil {
		return err
	}
	return os.WriteFile(outputPath, output.Bytes(), 0o644)
}

func mergeFile(bundle *yaml.Node, path string) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var document yaml.Node
	if err := yaml.Unmarshal(content, &document); err != nil {
		return err
	}
	return mergeMapping(bundle, document.Content[0], "")
}

// mergeMapping appends the entries of source to target. A mapping's Content alternates keys and values.
func mergeMapping(target, source *yaml.Node, pointer string) error {
	for entry := range slices.Chunk(source.Content, 2) {
		key, value := entry[0], entry[1]
		entryPointer := pointer + "/" + key.Value
		existingValue := findValue(target, key.Value)
		switch {
		case existingValue == nil:
			target.Content = append(target.Content, key, value)
		case slices.Contains(sharedSections, entryPointer):
			if err := mergeMapping(existingValue, value, entryPointer); err != nil {
				return err
			}
		default:
			return fmt.Errorf("%s is defined in another file", entryPointer)
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for entry := range slices.Chunk(mapping.Content, 2) {
		if entry[0].Value == key {
			return entry[1]
		}
	}
	return nil
}
